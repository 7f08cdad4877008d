import { pickAt } from '../../scripts/node/platform';
import { writeZip } from '../../scripts/node/zipWriter';
import { followerEntries, LIST_FOLDER } from '../../src/sample/inventedExport';
import { Cancelled, createPace } from '../../src/utils/pace';
import {
  at,
  crowd,
  exported,
  files,
  FOLLOWING,
  loose,
  ONE,
  PART_1,
  SMALL,
  SMALL_FILES,
  without,
  zipFile,
  zipped,
} from '../support/exports';
import { read, readAll, tempPath } from '../support/history';
import { listsOf, mapFiles, moved, patched, readFiles, withFollowers } from '../support/reading';

const rewritten = (write) => mapFiles((path, json) => [path, write(json)]);
const entries = followerEntries(SMALL.followers);
const THREADS = { text_post_app_text_post_app_following: followerEntries({ other: at('2024-01-01') }) };
const HTML = { [PART_1.replace('json', 'html')]: '<html>', [FOLLOWING.replace('json', 'html')]: '<html>' };

describe('the same lists come from', () => {
  const forms = {
    "today's layout": zipped(ONE, SMALL_FILES),
    'the layout of 2022': zipped(ONE, {
      'followers_and_following/followers.json': { relationships_followers: entries },
      'followers_and_following/following.json': { relationships_following: followerEntries(SMALL.following) },
    }),
    'names that stand only in links': withFollowers(
      Object.entries(SMALL.followers).map(([name, timestamp]) => ({
        string_list_data: [{ href: `https://www.instagram.com/_u/${name}/?hl=de`, timestamp }],
      })),
    ),
    'links whose titles are no usernames': withFollowers(
      [
        ['Zoe\u0308 Ann', 'ann'],
        ['bo.b\0', 'bo.b'],
        ['<b>fan</b>&nbsp;', 'fan'],
      ].map(([title, name]) => ({
        title,
        string_list_data: [
          { href: `https://www.instagram.com/_u/${name}`, timestamp: SMALL.followers[name] },
        ],
      })),
    ),
    'usernames whose links lead elsewhere': withFollowers(
      Object.entries(SMALL.followers).map(([value, timestamp]) => ({
        value,
        href: 'https://a.test/b',
        timestamp,
      })),
    ),
    'flat entries with times as text': withFollowers(
      Object.entries(SMALL.followers).map(([value, time]) => ({
        value: ` ${value.toUpperCase()}`,
        timestamp: `${time}`,
      })),
    ),
    'times in milliseconds': withFollowers(
      followerEntries(
        Object.fromEntries(Object.entries(SMALL.followers).map(([name, time]) => [name, time * 1000])),
      ),
    ),
    'entries listed twice, oldest first': withFollowers([...entries, ...entries].reverse()),
    'parts out of order, one without its array': zipped(ONE, {
      [`${LIST_FOLDER}followers_2.json`]: entries[2],
      ...SMALL_FILES,
      [PART_1]: entries.slice(0, 2),
    }),
    'ZIP64 with a comment': zipped(ONE, SMALL_FILES, {
      zip64: true,
      comment: 'PK\x05\x06 is no end record here',
    }),
    'a copy re-zipped on a Mac': zipped(
      ONE,
      { ...moved(`mój eksport/${LIST_FOLDER}`), [`__MACOSX/${LIST_FOLDER}._followers_1.json`]: '\0\x05' },
      { deflate: true, name: 'Archive.zip' },
    ),
    'Windows paths, capitals, a BOM and CRLF': zipped(
      ONE,
      mapFiles((path, json) => [
        path.replaceAll('/', '\\').toUpperCase(),
        `\uFEFF${JSON.stringify(json, null, '\t').replaceAll('\n', '\r\n')}\r\n`,
      ]),
    ),
    'minified JSON with escaped slashes': zipped(
      ONE,
      rewritten((json) => JSON.stringify(json).replaceAll('/', '\\/')),
    ),
    'a ZIP without its extension': zipped(ONE, SMALL_FILES, { name: 'download' }),
    'an export with look-alikes': zipped(ONE, {
      'your_instagram_activity/threads/following.json': THREADS,
      'connections/followers/followers.json': [],
      [`${LIST_FOLDER}following_hashtags.json`]: {},
      ...HTML,
      ...SMALL_FILES,
    }),
    'a split download': [
      zipFile(ONE, { 'media/1.jpg': 'x' }),
      zipFile(ONE, without(SMALL_FILES, PART_1)),
      zipFile(ONE, without(SMALL_FILES, FOLLOWING)),
    ],
    'the same ZIP picked twice': [zipFile(ONE, SMALL_FILES), zipFile(ONE, SMALL_FILES)],
    "loose files with a browser's number, beside Threads' own": loose({
      'following.json': THREADS,
      'following (1).json': SMALL_FILES[FOLLOWING],
      'followers_1 (2).json': entries,
      'message_1.json': '{',
    }),
  };

  test.each(Object.entries(forms))('%s', async (_, pick) => {
    const [reading, ...others] = await readAll(pick);
    expect([listsOf(reading), others]).toEqual([SMALL, []]);
    expect(reading.checked.facts.fileHash).toBe((await read(forms["today's layout"])).checked.facts.fileHash);
  });
});

describe('blocks', () => {
  const clean = zipFile(ONE, SMALL_FILES);

  test.each([
    ['not-an-export', 'photos', zipped(ONE, { 'holiday/1.jpg': 'x' })],
    ['not-an-export', 'a text file', loose({ 'notes.txt': 'hello' })],
    [
      'facebook',
      "Facebook's export",
      zipped(ONE, { 'connections/followers/people_who_followed_you.json': {} }),
    ],
    ['media-only', 'the media part', zipped(ONE, { 'media/posts/1.jpg': 'x' })],
    ['nested-zip', 'a ZIP in a ZIP', zipped(ONE, { [clean.name]: clean.bytes })],
    ['html', 'HTML', zipped(ONE, HTML)],
    ['html', 'loose HTML', loose(HTML)],
    ['missing-followers', 'no followers', zipped(ONE, without(SMALL_FILES, PART_1))],
    ['missing-following', 'no following', zipped(ONE, without(SMALL_FILES, FOLLOWING))],
    ['missing-following', "only Threads' following", loose({ [PART_1]: entries, [FOLLOWING]: THREADS })],
    ['missing-part', 'a gap', zipped(ONE, { ...SMALL_FILES, [`${LIST_FOLDER}followers_3.json`]: [] })],
    ['damaged-zip', 'a cut-off download', [{ ...clean, bytes: clean.bytes.subarray(0, -40) }]],
    ['damaged-zip', 'an empty download', [{ ...clean, bytes: new Uint8Array() }]],
    ['damaged-zip', 'one changed letter', patched((bytes) => bytes.write('"fon"', bytes.indexOf('"fan"')))],
    [
      'damaged-zip',
      'an understated size',
      patched((bytes, record) => bytes.writeUInt32LE(9, record + 24), { deflate: true }),
    ],
    ['damaged-json', 'cut-off JSON', withFollowers(JSON.stringify(entries).slice(0, -9))],
    ['damaged-json', 'an empty list file', withFollowers('')],
    ['damaged-json', 'a trailing comma', withFollowers(JSON.stringify(entries).replace(/]$/, ',]'))],
    ['damaged-json', 'UTF-16', withFollowers(Buffer.from(`\uFEFF${JSON.stringify(entries)}`, 'utf16le'))],
    ['unsupported-zip', 'a ZIP with a password', patched((bytes, record) => (bytes[record + 8] |= 1))],
    ['unknown-layout', 'unknown entries', withFollowers([{ who: 'ann' }])],
    ['unknown-layout', 'an unknown wrapper', withFollowers({ people: entries })],
    ['several-accounts', 'two folders', zipped(ONE, { ...moved('one/'), ...moved('two/') })],
  ])('%s: %s', async (kind, _, pick) => {
    expect((await read(pick)).blocker?.kind).toBe(kind);
  });

  test('a file that cannot be opened, by its name', async () => {
    const [reading] = await readFiles(pickAt(tempPath('gone.zip')));
    expect(reading.blocker).toEqual({ kind: 'unreadable', file: 'gone.zip' });
  });

  test('and still reports the parts that it found', async () => {
    const { parts, format } = await read(zipped(ONE, without(SMALL_FILES, FOLLOWING)));
    expect({ parts, format }).toEqual({
      parts: { followers: ['followers_1.json'], following: [] },
      format: 'json',
    });
  });
});

test('skips and counts malformed entries, and keeps those without a usable time', async () => {
  const malformed = [
    null,
    7,
    { string_list_data: [{ href: 'https://www.instagram.com/' }] },
    { title: 'a\0b' },
  ];
  const undated = [{ title: 'none' }, { value: 'zero', timestamp: 0 }, { value: 'huge', timestamp: 1e18 }];
  const reading = await read(withFollowers([...malformed, ...entries, ...undated]));
  expect(listsOf(reading).followers).toEqual({ ...SMALL.followers, none: 0, zero: 0, huge: 0 });
  expect(reading.checked.facts).toMatchObject({
    followers: { count: 6, skipped: 4 },
    following: { skipped: 0 },
  });
});

test('the hash tells swapped names apart, but not the order within a second', async () => {
  const hash = async (followers) => (await read(exported(ONE, followers, {}))).checked.facts.fileHash;
  expect(await hash({ a: 5, b: 5, c: 6 })).toBe(await hash({ b: 5, a: 5, c: 6 }));
  expect(await hash({ a: 5, b: 6 })).not.toBe(await hash({ b: 5, a: 6 }));
});

test('reads under 3 MB of a 5 GB export, and none of its other entries', async () => {
  const path = tempPath('full.zip');
  const media = Array.from({ length: 20_000 }, (_, i) => [
    `media/${i}.jpg`,
    process.platform === 'linux' ? 270_000 : 10,
  ]);
  const secret = 'a private message';
  const contents = {
    'messages/inbox/ann/message_1.json': secret,
    ...Object.fromEntries(media),
    ...SMALL_FILES,
  };
  writeZip(path, contents, { clock: at(ONE), zip64: true });

  const chunks = [];
  const file = await pickAt(path)[0].open();
  const spy = {
    ...file,
    read: async (...range) => chunks[chunks.push(await file.read(...range)) - 1],
    close() {},
  };
  const [reading] = await readFiles([{ name: 'full.zip', open: async () => spy }]);
  file.close();

  expect(listsOf(reading)).toEqual(SMALL);
  expect(Buffer.concat(chunks).length).toBeLessThan(3e6);
  expect(Buffer.concat(chunks).includes(secret)).toBe(false);
});

test('reports rising progress over three parts, and stops when cancelled', async () => {
  const pick = zipped(ONE, files(crowd('f', 20_005, '2019-01-01', 600), {}), { deflate: true });
  let clock = 0;
  const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (clock += 20));
  const seen = [];
  const reading = await read(pick, createPace({ onProgress: (done) => seen.push(done) }));
  const controller = new AbortController();
  const cancelled = read(
    pick,
    createPace({ signal: controller.signal, onProgress: (done) => done > 0.5 && controller.abort() }),
  );
  await expect(cancelled).rejects.toBeInstanceOf(Cancelled);
  slowClock.mockRestore();

  expect(reading.checked.facts.followers.count).toBe(20_005);
  expect(new Set(seen).size).toBeGreaterThan(5);
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(reading.parts.followers).toEqual(['followers_1.json', 'followers_2.json', 'followers_3.json']);
});
