import * as fc from 'fast-check';

import { followerEntries, LIST_FOLDER } from '../../src/sample/inventedExport';
import { damaged, flipped, fuzzing } from '../support/damage';
import { crowd, ONE, SMALL, SMALL_FILES, T, unfollows, zipFile } from '../support/exports';
import { readAll } from '../support/history';
import { asRecord, listsOf } from '../support/reading';

const OLD = crowd('old', 2);
const LISTS = { ...SMALL, followers: { ...SMALL.followers, ...OLD } };

const CONTENTS = {
  'media/1.jpg': 'x',
  ...SMALL_FILES,
  [`${LIST_FOLDER}followers_2.json`]: followerEntries(OLD),
  ...unfollows({ gone: T }),
};
const AT_ROOT = Object.fromEntries(
  Object.entries(CONTENTS).map(([path, json]) => [path.split('/').pop(), json]),
);

/** A damaged name hides a list, or moves it to another folder. */
const PROBLEMS = [
  'damaged-zip',
  'unsupported-zip',
  'too-large',
  'missing-followers',
  'missing-following',
  'missing-part',
  'several-accounts',
];

describe.each([
  ['stored', zipFile(ONE, CONTENTS)],
  ['deflated, without folders', zipFile(ONE, AT_ROOT, { deflate: true })],
  ['ZIP64', zipFile(ONE, CONTENTS, { deflate: true, zip64: true })],
])('a %s ZIP gives the right lists or a named problem', (_, file) => {
  /** Returns whether it was read. */
  async function check(bytes) {
    const [reading, ...others] = await readAll([{ ...file, bytes }]);
    expect(others).toEqual([]);

    if (reading.blocker) {
      expect(PROBLEMS).toContain(reading.blocker.kind);
      return false;
    }

    const { unfollowed } = reading.checked.sideLists;
    expect([listsOf(reading), asRecord(unfollowed)]).toEqual([LISTS, unfollowed.whole ? { gone: T } : {}]);
    return true;
  }

  test('and the lists when it is whole', async () => {
    expect(await check(file.bytes)).toBe(true);
  });

  test('when cut off or changed anywhere', () =>
    fc.assert(
      fc.asyncProperty(damaged(file.bytes), async (bytes) => void (await check(bytes))),
      fuzzing(1000),
    ));

  test('with each byte of its directory changed', async () => {
    for (let at = file.bytes.indexOf('PK\x01\x02'); at < file.bytes.length; at++) {
      for (const mask of [1, 0x20, 0xff]) {
        await check(flipped(file.bytes, at, mask));
      }
    }
  });
});
