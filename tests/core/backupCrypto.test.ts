// Node's own crypto gives every expected value.
import { createCipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';

import { nodeCrypto } from '../../scripts/node/platform';
import { decrypt, encrypt } from '../../src/backup/cipher';
import { seal } from '../../src/backup/container';
import { deriveKey } from '../../src/backup/passwordKey';
import { Cancelled, createPace } from '../../src/utils/pace';
import { flipped } from '../support/damage';

const random = (length) => new Uint8Array(randomBytes(length));
const hex = (bytes) => Buffer.from(bytes).toString('hex');

test("the key is PBKDF2's, also for a password longer than a hash block", async () => {
  const [password, salt] = ['żółć '.repeat(20), random(16)];
  expect(hex(await deriveKey(password, salt, createPace()))).toBe(
    hex(pbkdf2Sync(password, salt, 210_000, 32, 'sha256')),
  );
});

// The body is worked through in pieces of 65,536 bytes.
test.each([0, 1, 16, 17, 65_535, 65_536, 65_537, 200_003])(
  'a body of %d bytes is AES-GCM',
  async (length) => {
    const cipher = { key: random(32), nonce: random(12), additionalData: random(141) };
    const plaintext = random(length + 1).subarray(1);
    const reference = createCipheriv('aes-256-gcm', cipher.key, cipher.nonce).setAAD(cipher.additionalData);
    const expected = Buffer.concat([reference.update(plaintext), reference.final(), reference.getAuthTag()]);

    expect(hex(await encrypt(cipher, plaintext, createPace()))).toBe(hex(expected));
    expect(hex(await decrypt(cipher, expected, createPace()))).toBe(hex(plaintext));

    for (const place of [0, Math.max(0, length - 1), expected.length - 1]) {
      expect(await decrypt(cipher, flipped(expected, place, 1), createPace())).toBeNull();
    }
  },
);

test('Cancel stops the key where it is', async () => {
  const controller = new AbortController();
  const reported = [];
  const onProgress = (done) => {
    reported.push(done);
    controller.abort();
  };

  const sealing = seal(
    random(100),
    'password',
    nodeCrypto,
    createPace({ signal: controller.signal, onProgress }),
  );
  await expect(sealing).rejects.toBeInstanceOf(Cancelled);
  expect(reported).toHaveLength(1);
  expect(reported[0]).toBeGreaterThan(0);
  expect(reported[0]).toBeLessThan(1);
});
