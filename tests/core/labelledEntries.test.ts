// Instagram has moved its side lists to entries with `label_values`. The two main lists may follow.
import { FOLLOWING, ONE, PART_1, SMALL, SMALL_FILES, T, U, zipped } from '../support/exports';
import { read } from '../support/history';
import { listsOf, withFollowers } from '../support/reading';

const entry = (timestamp, labels) => ({
  timestamp,
  media: [],
  label_values: Object.entries(labels).map(([label, value]) => ({ label, value })),
  fbid: '17841400000000001',
});

const BIO_LINK = 'https://www.instagram.com/a_friend';

describe.each([
  ['English labels', (name) => ({ URL: BIO_LINK, Name: 'looks_like_a_username', Username: name })],
  ['translated labels', (name) => ({ URL: '', Nazwa: 'anna', 'Nazwa użytkownika': name })],
  ['the username first', (name) => ({ Username: ` ${name.toUpperCase()}`, Name: 'anna' })],
])('with %s', (_, labelsOf) => {
  const entries = (follows) => Object.entries(follows).map(([name, since]) => entry(since, labelsOf(name)));
  const [followers, following] = [entries(SMALL.followers), entries(SMALL.following)];

  test.each([
    ['bare', { [PART_1]: followers, [FOLLOWING]: following }],
    [
      'wrapped',
      {
        [PART_1]: { relationships_followers: followers },
        [FOLLOWING]: { relationships_following: following },
      },
    ],
    ['in one list only', { ...SMALL_FILES, [FOLLOWING]: following }],
  ])("%s entries give the same lists and hash as today's", async (_, contents) => {
    const reading = await read(zipped(ONE, contents));
    expect(listsOf(reading)).toEqual(SMALL);
    expect(reading.checked.facts.fileHash).toBe(
      (await read(zipped(ONE, SMALL_FILES))).checked.facts.fileHash,
    );
  });
});

test('a list of one comes without its array', async () => {
  const reading = await read(withFollowers(entry(T, { Name: 'Ann', Username: 'ann' })));
  expect(listsOf(reading).followers).toEqual({ ann: T });
});

test.each([
  ['an empty username', { URL: BIO_LINK, Name: 'anna', Username: '' }],
  ['an empty translated username', { URL: BIO_LINK, Nombre: 'anna', 'Nombre de usuario': '' }],
  ['only a display name', { URL: BIO_LINK, Name: 'anna' }],
  ['only a link', { URL: BIO_LINK }],
  ['no labels', {}],
])('an entry with %s is skipped, and names nobody else', async (_, labels) => {
  const reading = await read(withFollowers([entry(U, labels), entry(T, { Username: 'ann' })]));
  expect([listsOf(reading).followers, reading.checked.facts.followers.skipped]).toEqual([{ ann: T }, 1]);
});
