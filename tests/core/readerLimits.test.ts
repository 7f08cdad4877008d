import { FOLLOWING, loose, ONE, PART_1, SMALL_FILES, zipped } from '../support/exports';
import { read } from '../support/history';
import { patched, withFollowers } from '../support/reading';

const repeated = (value, count) => `[${`${value},`.repeat(count - 1)}${value}]`;

const emptyParts = (count) =>
  zipped(ONE, {
    ...Object.fromEntries(Array.from({ length: count }, (_, i) => [`followers_${i + 1}.json`, '[]'])),
    'following.json': [],
  });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a list over 64 MB', patched((bytes, record) => bytes.writeUInt32LE(2 ** 26 + 1, record + 24))],
  ['over 500 parts', emptyParts(501)],
  [
    'over a million ZIP entries',
    patched((bytes) => bytes.writeUInt32LE(1_000_001, bytes.indexOf('PK\x06\x06') + 32), { zip64: true }),
  ],
])('too large: %s', async (_, pick) => {
  expect((await read(pick)).blocker).toEqual({ kind: 'too-large' });
});

test('500 parts are read', async () => {
  const { blocker, parts } = await read(emptyParts(500));
  expect([blocker, parts.followers.length]).toEqual([undefined, 500]);
});

test('too large: over 5 million entries in two files that are each small enough', async () => {
  const entries = `[{"value":"ann"},${repeated(0, 2_500_000).slice(1)}`;
  const pick = loose({ [PART_1]: entries, [FOLLOWING]: entries });
  expect((await read(pick)).blocker).toEqual({ kind: 'too-large' });
});

// Parsing these would take over a gigabyte of memory.
test.each([
  ['21 million empty objects', () => loose({ ...SMALL_FILES, [PART_1]: repeated('{}', 21_000_000) })],
  ['the same in a small ZIP', () => withFollowers(repeated('{}', 21_000_000), { deflate: true })],
  ['empty objects within one entry', () => withFollowers(`[{"media":${repeated('{}', 2_500_000)}}]`)],
  ['numbers', () => withFollowers(repeated(0, 5_000_001))],
  ['nested arrays', () => withFollowers('['.repeat(5_000_001) + ']'.repeat(5_000_001))],
])('a list with too many values is refused before it is parsed: %s', async (_, makePick) => {
  const pick = makePick();
  const parse = jest.spyOn(JSON, 'parse');

  expect((await read(pick)).blocker).toEqual({ kind: 'too-large' });
  expect(parse).not.toHaveBeenCalled();
});

test.each([false, true])(
  'too many values are refused before the checksum is worked out (deflated: %s)',
  async (deflate) => {
    const [file] = withFollowers(repeated('{}', 3_000_000), { deflate });
    file.bytes[file.bytes.indexOf('PK\x01\x02') + 16] ^= 1;
    expect((await read([file])).blocker).toEqual({ kind: 'too-large' });
  },
);
