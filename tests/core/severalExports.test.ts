// One pick can hold several exports, and one export can lie in several files.
import { followerEntries, LIST_FOLDER } from '../../src/sample/inventedExport';
import {
  at,
  crowd,
  files,
  FOLLOWING,
  loose,
  ONE,
  PART_1,
  T,
  THREE,
  TWO,
  U,
  V,
  without,
  zipFile,
} from '../support/exports';
import { readAll } from '../support/history';
import { listsOf } from '../support/reading';

const listsWith = (name) => ({ followers: { ann: T, [name]: U }, following: { ann: V } });
const filesWith = (name) => files(listsWith(name).followers, listsWith(name).following);
const zipWith = (day, name, options?) => zipFile(day, filesWith(name), options);
const halvesWith = (day, name, options?) =>
  [PART_1, FOLLOWING].map((path) => zipFile(day, without(filesWith(name), path), options));

const PART_2 = { [`${LIST_FOLDER}followers_2.json`]: followerEntries({ old: at('2019-01-01') }) };

const cutOff = (file) => ({ ...file, bytes: file.bytes.subarray(0, -40) });
const listsIn = async (pick) => (await readAll(pick)).map(listsOf);

describe('whole exports', () => {
  test('are read apart, oldest first, each with its own file and date', async () => {
    const [first, second, third] = [zipWith(ONE, 'a'), zipWith(TWO, 'b'), zipWith(THREE, 'c')];
    const readings = await readAll([second, third, first]);

    expect(readings.map(listsOf)).toEqual([listsWith('a'), listsWith('b'), listsWith('c')]);
    expect(readings.map(({ fileName, checked }) => [fileName, checked.facts.fileDate])).toEqual([
      [first.name, at(ONE)],
      [second.name, at(TWO)],
      [third.name, at(THREE)],
    ]);
  });

  test.each([
    ['of one day', [zipWith(ONE, 'b', { unixTime: at(ONE) + 60 }), zipWith(ONE, 'a')]],
    [
      'under one name',
      [zipWith(TWO, 'b', { name: 'Archive.zip' }), zipWith(ONE, 'a', { name: 'Archive.zip' })],
    ],
    ['without an extension', [zipWith(TWO, 'b', { name: 'second' }), zipWith(ONE, 'a', { name: 'first' })]],
    ['as a ZIP and as loose files', [zipWith(TWO, 'b'), ...loose(filesWith('a'))]],
    ['that are each split', [...halvesWith(TWO, 'b'), ...halvesWith(ONE, 'a')]],
    ['of which one is split', [...halvesWith(TWO, 'b'), zipWith(ONE, 'a')]],
    ['beside a ZIP of media', [zipWith(TWO, 'b'), zipFile(TWO, { 'media/1.jpg': 'x' }), zipWith(ONE, 'a')]],
  ])('%s are not mixed', async (_, pick) => {
    expect(await listsIn(pick)).toEqual([listsWith('a'), listsWith('b')]);
  });

  test('with the same lists are two exports on two days, and one on the same', async () => {
    const pick = [zipWith(ONE, 'a'), zipWith(TWO, 'a'), zipWith(TWO, 'a')];
    expect((await readAll(pick)).map(({ checked }) => checked.facts.fileDate)).toEqual([at(ONE), at(TWO)]);
  });
});

describe('a blocked export', () => {
  const name = 'blocked.zip';

  test.each([
    ['damaged-zip', cutOff(zipWith(TWO, 'x', { name }))],
    ['html', zipFile(TWO, { 'followers_1.html': '<html>', 'following.html': '<html>' }, { name })],
    ['missing-following', zipFile(TWO, without(filesWith('x'), FOLLOWING), { name })],
    ['damaged-json', zipFile(TWO, { ...filesWith('x'), [PART_1]: '[{' }, { name })],
  ])('(%s) comes last, and does not stop the others', async (kind, blocked) => {
    const [first, second, last, ...more] = await readAll([blocked, zipWith(THREE, 'b'), zipWith(ONE, 'a')]);

    expect([listsOf(first), listsOf(second)]).toEqual([listsWith('a'), listsWith('b')]);
    expect([last.fileName, last.blocker.kind, more]).toEqual([name, kind, []]);
  });
});

describe('the ZIPs of a split download', () => {
  test('give a further part to the export of their own day', async () => {
    const [first, second] = await listsIn([zipWith(ONE, 'a'), zipFile(TWO, PART_2), zipWith(TWO, 'b')]);
    expect(first).toEqual(listsWith('a'));
    expect(second.followers).toEqual({ ann: T, b: U, old: at('2019-01-01') });
  });

  test('of two days are not joined', async () => {
    const pick = [halvesWith(ONE, 'a')[0], halvesWith(TWO, 'b')[1]];
    expect(await listsIn(pick)).toEqual([{ kind: 'missing-followers' }, { kind: 'missing-following' }]);
  });

  test('of two accounts are not joined', async () => {
    const halvesOf = (owner) => halvesWith(ONE, owner, { name: `instagram-${owner}-${ONE}-x.zip` });
    expect(await listsIn([halvesOf('a')[0], halvesOf('b')[1]])).toEqual([{ kind: 'several-accounts' }]);
  });

  test('may lack a part where one of them is damaged, and the last part read is full', async () => {
    const full = zipFile(ONE, files(crowd('f', 10_000, '2020-01-01', 600), {}));
    const mayLackPart = async (pick) => (await readAll(pick))[0].checked.facts.endsOnFullPart;

    expect(await mayLackPart([full])).toBe(false);
    expect(await mayLackPart([full, cutOff(zipFile(ONE, PART_2))])).toBe(true);
  });
});
