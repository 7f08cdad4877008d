import { DAY } from '../../../src/utils/time';
import {
  at,
  crowd,
  exported,
  files,
  FOUR,
  on,
  ONE,
  RECENT,
  STEADY,
  THREE,
  TWO,
  zipped,
} from '../../support/exports';
import { add, databaseOf, forceAdd, report, snapshotsOf } from '../../support/history';
import { AT_ONE } from '../../support/weekly';

const START = at('2020-01-01');

/** `count` follows, ten seconds apart. */
const series = (prefix, count, since) =>
  Object.fromEntries(Array.from({ length: count }, (_, i) => [`${prefix}${i}`, since + 10 * i]));

/** Follows of both exports, which begin the time that both cover, and follows of only one. */
const shared = (count) => series('shared', count, START);
const ours = (count, since = START + DAY) => series('ours', count, since);
const theirs = (count, since = START + DAY + 1) => series('theirs', count, since);

async function isBlocked(stored, picked) {
  const db = await databaseOf(exported(ONE, ...stored));
  const { status, problems } = await add(db, exported(TWO, ...picked));
  expect([status, problems.includes('other-account')]).toEqual(
    (await snapshotsOf(db)).length === 1 ? ['blocked', true] : ['saved', false],
  );
  return status === 'blocked';
}

describe('exports that share no second', () => {
  // prettier-ignore
  test.each([
    ['ten stored entries', [ours(5), ours(5)], [theirs(1), {}], true],
    ['ten picked entries', [{}, ours(1)], [theirs(5), theirs(5)], true],
    ['nine entries each', [ours(5), ours(4)], [theirs(5), theirs(4)], false],
    ['an empty pick', [ours(30), ours(30)], [{}, {}], false],
    ['an empty stored export', [{}, {}], [theirs(30), theirs(30)], false],
    ['a pick without dates', [{ ...ours(10), a: 0 }, {}], [{ a: 0, b: 0 }, {}], false],
    ['only a follow without a date in common', [{ ...ours(10), a: 0 }, {}], [{ ...theirs(1), a: 0 }, {}], true],
    ['one second in common after all', [{ ...shared(1), ...ours(9) }, {}], [{ ...shared(1), ...theirs(9) }, {}], false],
    ['one second in common that is dated in the future',
      [{ ...ours(10), a: at('2040-01-01') }, {}], [{ ...theirs(10), a: at('2040-01-01') }, {}], false],
    ['a brand-new account', [STEADY, STEADY], [theirs(150, AT_ONE + 1), theirs(40, AT_ONE + 1)], true],
    ['a small second account', [{ ...STEADY, ...RECENT }, STEADY], [theirs(8, at('2026-01-01') + 1), theirs(11, at('2026-02-01'))], true],
  ])('%s', async (_, stored, picked, blocked) => {
    expect(await isBlocked(stored, picked)).toBe(blocked);
  });
});

describe('exports that share little in the time that both cover', () => {
  const both = (common, own) => ({ ...shared(common), ...own });

  // prettier-ignore
  test.each([
    ['a tenth of the smaller', [both(2, ours(18)), {}], [both(2, theirs(38)), {}], true],
    ['more than a tenth of the smaller', [both(2, ours(17)), {}], [both(2, theirs(38)), {}], false],
    ['twenty stored follows in two lists', [both(1, ours(9)), ours(10, START + 1)], [both(1, theirs(9)), theirs(1, START)], true],
    ['twenty picked follows in two lists', [both(1, ours(9)), ours(1, START)], [both(1, theirs(9)), theirs(10, START + 1)], true],
    ['nineteen follows', [both(1, ours(9)), ours(9, START + 1)], [both(1, theirs(9)), theirs(1, START)], false],
    ['a share in each list', [both(1, ours(9)), both(1, ours(9))], [both(1, theirs(9)), both(1, theirs(8))], false],
    ['one list of twenty on both sides', [STEADY, both(1, ours(19))], [STEADY, both(1, theirs(19))], true],
    ['one list of nineteen stored', [STEADY, both(1, ours(18))], [STEADY, both(1, theirs(19))], false],
    ['one list of nineteen picked', [STEADY, both(1, ours(19))], [STEADY, both(1, theirs(18))], false],
    ['twenty up to the stored export', [STEADY, both(1, ours(19))], [STEADY, both(1, theirs(19, AT_ONE - 180))], true],
    ['the twentieth after the stored export', [STEADY, both(1, ours(19))], [STEADY, both(1, theirs(19, AT_ONE - 179))], false],
    ['the twentieth before the first of the other', [STEADY, both(1, ours(19))], [STEADY, both(1, { ...theirs(18), old: START - 1 })], false],
    ['everybody renamed', [ours(30), ours(30)], [theirs(30, START + DAY), theirs(30, START + DAY)], false],
    ['a purge of bots', [{ ...STEADY, ...crowd('bot', 900, '2025-01-01', 60) }, STEADY], [STEADY, STEADY], false],
  ])('%s', async (_, stored, picked, blocked) => {
    expect(await isBlocked(stored, picked)).toBe(blocked);
  });
});

test("the name in the ZIP's name proves nothing", async () => {
  const pick = zipped(TWO, files(STEADY, STEADY), { name: `instagram-new-${TWO}-x.zip` });
  expect((await add(await databaseOf(on(ONE)), pick)).status).toBe('saved');
});

test('the user can overrule it, and the export nearest in date is the one compared', async () => {
  const other = (day) => exported(day, theirs(30), theirs(30));
  const db = await databaseOf(on(ONE));
  expect((await forceAdd(db, other(FOUR))).status).toBe('saved');
  expect((await report(db)).changes).toHaveLength(1);

  const statuses = [await add(db, other(TWO)), await add(db, on(THREE)), await add(db, other('2026-03-15'))];
  expect(statuses.map(({ status }) => status)).toEqual(['blocked', 'blocked', 'saved']);
});
