// The user's own unfollows and blocks are optional, and are the only other files of an export that are opened.
import { followerEntries, labelledEntries, LIST_FOLDER } from '../../src/sample/inventedExport';
import {
  blocks,
  loose,
  ONE,
  picked,
  SMALL,
  SMALL_FILES,
  T,
  TWO,
  U,
  unfollows,
  V,
  zipFile,
  zipped,
} from '../support/exports';
import { read, readAll } from '../support/history';
import { asRecord, listsOf, readFiles } from '../support/reading';

const UNFOLLOWS = `${LIST_FOLDER}recently_unfollowed_profiles.json`;
const BLOCKS = `${LIST_FOLDER}blocked_profiles.json`;

const [UNFOLLOWED, BLOCKED] = [{ gone: T, 'also.gone': U }, { pest: V }];
const WITH_SIDE_LISTS = { ...SMALL_FILES, ...unfollows(UNFOLLOWED), ...blocks(BLOCKED) };

const whole = (times) => ({ times, whole: true });
const NONE = { times: {}, whole: false };

const sideListsOf = ({ checked: { sideLists } }) =>
  [sideLists.unfollowed, sideLists.blocked].map((list) => ({ times: asRecord(list), whole: list.whole }));

const titledEntries = (times) =>
  Object.entries(times).map(([title, timestamp]) => ({
    title,
    string_list_data: [{ href: `https://www.instagram.com/_u/${title}`, timestamp }],
  }));

describe.each([
  ['zipped', (contents) => zipped(ONE, contents)],
  ['loose', loose],
])('both are read, %s,', (_, pack) => {
  test.each([
    [
      'in the older shape',
      { ...unfollows(UNFOLLOWED), [BLOCKS]: { relationships_blocked_users: titledEntries(BLOCKED) } },
    ],
    ['with labels', { [UNFOLLOWS]: labelledEntries(UNFOLLOWED), [BLOCKS]: labelledEntries(BLOCKED) }],
    ['as one entry without its array', { ...unfollows(UNFOLLOWED), [BLOCKS]: labelledEntries(BLOCKED)[0] }],
    [
      'under their earlier names',
      {
        [UNFOLLOWS.replace('profiles', 'accounts')]: followerEntries(UNFOLLOWED),
        [BLOCKS.replace('profiles', 'accounts')]: titledEntries(BLOCKED),
      },
    ],
    [
      'as copies',
      {
        [UNFOLLOWS.replace('.json', ' 2.json')]: labelledEntries(UNFOLLOWED),
        [`${BLOCKS}.txt`]: labelledEntries(BLOCKED),
      },
    ],
  ])('%s', async (_, sideFiles) => {
    const reading = await read(pack({ ...SMALL_FILES, ...sideFiles }));
    expect(sideListsOf(reading)).toEqual([whole(UNFOLLOWED), whole(BLOCKED)]);
  });

  test('and change nothing of the lists, their hash or their date', async () => {
    // An unfollow after the newest follow would move an estimated date.
    const { checked } = await read(
      pack({ ...WITH_SIDE_LISTS, ...unfollows({ ann: SMALL.following['00731'] + 99 }) }),
    );
    const bare = (await read(pack(SMALL_FILES))).checked;
    expect([checked.facts, checked.lists]).toEqual([bare.facts, bare.lists]);
  });
});

test('each export of a pick has its own', async () => {
  const pick = [zipFile(ONE, WITH_SIDE_LISTS), zipFile(TWO, { ...SMALL_FILES, ...unfollows({}) })];
  expect((await readAll(pick)).map(sideListsOf)).toEqual([
    [whole(UNFOLLOWED), whole(BLOCKED)],
    [whole({}), NONE],
  ]);
});

describe('a list of unfollows that is', () => {
  const withUnfollows = (content) => ({ ...SMALL_FILES, ...blocks(BLOCKED), [UNFOLLOWS]: content });
  const [entry] = labelledEntries({ gone: T });

  const badChecksum = zipFile(ONE, withUnfollows([entry]));
  badChecksum.bytes.write('"gune"', badChecksum.bytes.indexOf('"gone"'));

  test.each([
    ['missing', zipped(ONE, { ...SMALL_FILES, ...blocks(BLOCKED) }), {}],
    ['an empty file', zipped(ONE, withUnfollows('')), {}],
    ['cut off', zipped(ONE, withUnfollows(JSON.stringify([entry]).slice(0, -9))), {}],
    ['changed in the ZIP', [badChecksum], {}],
    ['of an unknown layout', zipped(ONE, withUnfollows({ people: [entry] })), {}],
    ['too large', zipped(ONE, withUnfollows(`[${'{},'.repeat(2_500_000)}{}]`)), {}],
    ["Threads'", zipped(ONE, withUnfollows({ text_post_app_unfollowed: [entry] })), {}],
    [
      'in another folder',
      zipped(ONE, { ...SMALL_FILES, ...blocks(BLOCKED), [`old/${UNFOLLOWS}`]: [entry] }),
      {},
    ],
    ['there twice', zipped(ONE, { ...withUnfollows([entry]), [`${UNFOLLOWS}.txt`]: [] }), {}],
    ['partly unreadable', zipped(ONE, withUnfollows([entry, { who: 'knows' }])), { gone: T }],
    ['partly undated', zipped(ONE, withUnfollows([entry, { title: 'when' }])), { gone: T, when: 0 }],
  ])('%s is not whole, and changes nothing else', async (_, pick, times) => {
    const [reading, ...others] = await readAll(pick);

    expect(sideListsOf(reading)).toEqual([{ times, whole: false }, whole(BLOCKED)]);
    expect([listsOf(reading), others]).toEqual([SMALL, []]);
    expect(reading.checked.facts).toEqual((await read(zipped(ONE, SMALL_FILES))).checked.facts);
  });

  test('a loose file that cannot be opened changes nothing else', async () => {
    const inCloud = { name: 'recently_unfollowed_profiles.json', open: () => Promise.reject(new Error()) };
    const readings = await readFiles([inCloud, ...picked(loose({ ...SMALL_FILES, ...blocks(BLOCKED) }))]);

    expect(readings.map(listsOf)).toEqual([SMALL]);
    expect(sideListsOf(readings[0])).toEqual([NONE, whole(BLOCKED)]);
  });
});

describe('no other file is opened', () => {
  const OTHERS = [
    `${LIST_FOLDER}close_friends.json`,
    `${LIST_FOLDER}following_hashtags.json`,
    `${LIST_FOLDER}pending_follow_requests.json`,
    `${LIST_FOLDER}restricted_profiles.json`,
    'personal_information/personal_information.json',
    'your_instagram_activity/messages/inbox/ann/message_1.json',
    'media/posts/1.jpg',
  ];
  const privateFiles = (paths) => Object.fromEntries(paths.map((path) => [path, `private: ${path}`]));

  test('in a ZIP', async () => {
    const threads = ['followers', 'blocked_profiles'].map(
      (name) => `your_instagram_activity/threads/${name}.json`,
    );
    // The search for the directory passes over the last 64 KB, whatever lies there.
    const contents = { ...privateFiles([...OTHERS, ...threads]), ...WITH_SIDE_LISTS, padding: 70_000 };
    const { name, bytes } = zipFile(ONE, contents);

    const chunks = [];
    const read = async (offset, length) => chunks[chunks.push(bytes.subarray(offset, offset + length)) - 1];
    const [reading] = await readFiles([
      { name, open: async () => ({ size: bytes.length, read, close() {} }) },
    ]);

    expect(sideListsOf(reading)).toEqual([whole(UNFOLLOWED), whole(BLOCKED)]);
    expect(Buffer.concat(chunks).includes('pest')).toBe(true);
    expect(Buffer.concat(chunks).includes('private')).toBe(false);
  });

  test('of an unpacked export', async () => {
    const opened = [];
    const watched = picked(loose({ ...privateFiles(OTHERS), ...WITH_SIDE_LISTS })).map(({ name, open }) => ({
      name,
      open() {
        opened.push(name);
        return open();
      },
    }));

    expect((await readFiles(watched)).map(listsOf)).toEqual([SMALL]);
    expect(opened.sort()).toEqual([
      'blocked_profiles.json',
      'followers_1.json',
      'following.json',
      'recently_unfollowed_profiles.json',
    ]);
  });
});
