// Browsers, phones and desktops mark a copy in its name.
import { followerEntries } from '../../src/sample/inventedExport';
import {
  files,
  FOLLOWING,
  loose,
  ONE,
  PART_1,
  SMALL,
  SMALL_FILES,
  T,
  without,
  zipped,
} from '../support/exports';
import { readAll } from '../support/history';
import { listsOf } from '../support/reading';

/** The `*` stands for `followers_1` or `following`. */
const COPIES = [
  '* (1).json',
  '*(12).json',
  '* 2.json',
  '*-2.json',
  '* copy.json',
  '* copy 3.json',
  '* (copy).json',
  '* - Copy.json',
  '* - Copy (2).json',
  '* - Kopie.json',
  '* — kopia.json',
  '* - Cópia.json',
  '* - Co\u0301pia.json',
  'Copy of *.json',
  'Copy (2) of *.json',
  'Copy of Copy of *.json',
  'Kopie von *.json',
  'Copia di *.json',
  '*.json.txt',
  '*.json.json',
  '*.json (1)',
  'Copy of * (1).JSON.TXT',
];

const OLDER = files(without(SMALL.followers, 'fan'), without(SMALL.following, 'star'));

const copiesOf = (contents, pattern) => ({
  [pattern.replace('*', 'followers_1')]: contents[PART_1],
  [pattern.replace('*', 'following')]: contents[FOLLOWING],
});
const listsIn = async (pick) => (await readAll(pick)).map(listsOf);

describe.each(COPIES)('%s', (pattern) => {
  const copies = copiesOf(SMALL_FILES, pattern);

  test('is read, loose or zipped, and also beside its original', async () => {
    expect(await listsIn(loose(copies))).toEqual([SMALL]);
    expect(await listsIn(zipped(ONE, copies))).toEqual([SMALL]);
    expect(await listsIn(loose({ ...SMALL_FILES, ...copies }))).toEqual([SMALL]);
  });

  test('is not passed over beside an older pair', async () => {
    expect(await listsIn(loose({ ...OLDER, ...copies }))).toEqual([
      { kind: 'different-copies', file: pattern.replace('*', 'followers_1') },
    ]);
  });
});

test.each([
  ['has one follower fewer', without(SMALL.followers, 'fan')],
  ['has another name', { ...without(SMALL.followers, 'fan'), renamed: SMALL.followers.fan }],
  ['has another second', { ...SMALL.followers, fan: T }],
])('a copy differs when it %s', async (_, followers) => {
  const pick = loose({ ...SMALL_FILES, 'followers_1 2.json': followerEntries(followers) });
  expect(await listsIn(pick)).toEqual([{ kind: 'different-copies', file: 'followers_1 2.json' }]);
});

test("a copy's number is not the number of a part", async () => {
  const pick = { 'followers_1 2.json': SMALL_FILES[PART_1], 'following.json': SMALL_FILES[FOLLOWING] };
  const old = followerEntries({ old: T });

  const [{ followers }] = await listsIn(loose({ ...pick, 'followers_2 3.json': old }));
  expect(followers).toEqual({ ...SMALL.followers, old: T });
  expect(await listsIn(loose({ ...pick, 'followers_3 2.json': old }))).toEqual([
    { kind: 'missing-part', file: 'followers_2.json' },
  ]);
});

describe('a list under a name that does not say which it is', () => {
  test.each([
    'my followers.json',
    'followers_1_new.json',
    'followers_1.txt',
    'followers_1',
    'following (1)',
    'followers_1.json.bak',
    'following.json.download',
  ])('is named, and the older pair beside it is not read: %s', async (file) => {
    expect(await listsIn(loose({ ...OLDER, [file]: SMALL_FILES[PART_1] }))).toEqual([
      { kind: 'renamed-list', file },
    ]);
  });

  test('does not stop a ZIP', async () => {
    const pick = [...loose({ 'my followers.json': [] }), ...zipped(ONE, SMALL_FILES)];
    expect(await listsIn(pick)).toEqual([SMALL, { kind: 'renamed-list', file: 'my followers.json' }]);
  });

  test.each(['followers.zip', 'followers', 'followers_1.json.zip'])(
    'is not a ZIP called %s',
    async (name) => {
      expect(await listsIn(zipped(ONE, SMALL_FILES, { name }))).toEqual([SMALL]);
    },
  );

  test.each(['following_hashtags.json', '._followers_1.json', 'pending_follow_requests.json'])(
    'is not %s',
    async (file) => {
      expect(await listsIn(loose({ ...SMALL_FILES, [file]: '{' }))).toEqual([SMALL]);
    },
  );
});
