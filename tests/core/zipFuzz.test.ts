import * as fc from 'fast-check';

import { codeOf } from '../../src/exports/problems';
import { followerEntries, LIST_FOLDER } from '../../src/sample/inventedExport';
import { damaged, flipped, fuzzing } from '../support/damage';
import { crowd, ONE, SMALL_FILES, zipFile } from '../support/exports';
import { read } from '../support/history';

const CONTENTS = {
  'media/1.jpg': 'x',
  ...SMALL_FILES,
  [`${LIST_FOLDER}followers_2.json`]: followerEntries(crowd('old', 2)),
};
const AT_ROOT = Object.fromEntries(
  Object.entries(CONTENTS).map(([path, json]) => [path.split('/').pop(), json]),
);

describe.each([
  ['stored', zipFile(ONE, CONTENTS)],
  ['deflated, without folders', zipFile(ONE, AT_ROOT, { deflate: true })],
  ['ZIP64', zipFile(ONE, CONTENTS, { deflate: true, zip64: true })],
])('a %s ZIP gives the right lists or a named problem', (_, file) => {
  async function check(bytes) {
    const { checked, blocker } = await read([{ ...file, bytes }]);
    if (blocker) {
      expect(codeOf(blocker)).toEqual(expect.any(String));
    } else {
      expect(checked.lists).toEqual((await read([file])).checked.lists);
    }
  }

  test('when cut off or changed anywhere', () =>
    fc.assert(fc.asyncProperty(damaged(file.bytes), check), fuzzing(1000)));

  test('with each byte of its directory changed', async () => {
    for (let at = file.bytes.indexOf('PK\x01\x02'); at < file.bytes.length; at++) {
      for (const mask of [1, 0x20, 0xff]) {
        await check(flipped(file.bytes, at, mask));
      }
    }
  });
});
