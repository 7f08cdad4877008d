import { DAY, HOUR } from '../../src/utils/time';
import { at, exported, loose, ONE, SMALL, SMALL_FILES, zipped } from '../support/exports';
import { NOW, read } from '../support/history';
import { moved } from '../support/reading';

const newest = SMALL.following['00731'];
const dated = (name, clock, contents = SMALL_FILES) =>
  zipped(ONE, contents, { name, clock, unixTime: undefined });
const named = `instagram-a_20200101-${ONE}-Ab3dEf7h (1).zip`;

test.each([
  ['is the UT field', zipped(ONE, SMALL_FILES, { unixTime: at(ONE) + 77 }), at(ONE) + 77, false],
  ['is Pacific winter time', dated(named, at(ONE, '20:00:00')), at(ONE, '20:00:00') + 8 * HOUR, false],
  [
    'is Pacific summer time',
    dated('a.zip', at('2026-03-08', '03:00:00')),
    at('2026-03-08', '10:00:00'),
    false,
  ],
  ["is the name's after a late re-zip", dated(named, at('2026-09-01')), at(ONE), false],
  ["is the older name's", dated('someone_20260304_part_1.zip', at('2026-09-01')), at(ONE), false],
  [
    "is the folder's",
    dated('copy 2026-09-01.zip', at('2026-09-01'), moved(`instagram-a-${ONE}-x/`)),
    at(ONE),
    false,
  ],
  ['is estimated when the entries are too old', dated('a.zip', newest - 2 * DAY), newest, true],
  ['is estimated for loose files', loose(SMALL_FILES), newest, true],
  ['is not before the newest follow', dated('instagram-a-2024-01-01-x.zip', at('2024-01-01')), newest, false],
  ['is not in the future', dated('a.zip', at('2031-01-01')), NOW, false],
  ['ignores a follow from the future', exported(ONE, { a: at('2040-01-01') }, {}), at(ONE), false],
])("the export's date %s", async (_, pick, fileDate, dateEstimated) => {
  expect((await read(pick)).checked.facts).toMatchObject({ fileDate, dateEstimated });
});
