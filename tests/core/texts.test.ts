import { formatsFor } from '../../src/i18n/formats';
import { chooseLanguage, LANGUAGES } from '../../src/settings/settings';
import { profileUrl } from '../../src/sharing/links';
import { toCsv, toText } from '../../src/sharing/listFormats';
import { roundTicks } from '../../src/utils/axis';

const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path.slice(1), node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
const textsOf = (language) =>
  flatten(jest.requireActual(`../../src/i18n/locales/${language}`)[language.replace('-', '')]);
const placeholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

test.each(LANGUAGES)('%s has every key, plural form and placeholder', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const expected = textsOf('en').flatMap(([key, text]) => {
    const keys = key.endsWith('_other') ? forms.map((form) => key.replace(/other$/, form)) : [key];
    return key.endsWith('_one') ? [] : keys.map((each) => [each, placeholders(text)]);
  });
  const found = textsOf(language).map(([key, text]) => [key, text.trim() && placeholders(text)]);
  expect(Object.fromEntries(found)).toEqual(Object.fromEntries(expected));
});

test("the app starts in the first of the phone's languages that it speaks", () => {
  expect([['fr', 'pt', 'de'], ['ja'], [null, 'pl']].map(chooseLanguage)).toEqual(['pt-BR', 'en', 'pl']);
});

test.each([
  ['en', 'Mar 4, 2026', '12,345'],
  ['de', '4. März 2026', '12.345'],
  ['pt-BR', '4 de mar de 2026', '12.345'],
])('dates and numbers follow %s', (language, date, number) => {
  const format = formatsFor(language);
  expect([
    format.date(new Date(2026, 2, 4).getTime() / 1000).replace(/\s/g, ' '),
    format.number(12_345),
  ]).toEqual([date, number]);
});

test('a CSV holds nothing that a spreadsheet would run or convert', () => {
  const since = new Date(2024, 0, 31, 23, 30).getTime() / 1000;
  const accounts = ['ann', '=1+1', '+a', '-a', '@a', '00731', '1e5', 'a,"b"'].map((name) => ({
    name,
    deleted: 0,
    youFollowSince: since,
  }));
  const lines = toCsv([
    { title: 'List', accounts: [...accounts, { name: 'x', deleted: 1, youFollowSince: null }] },
  ]).split('\r\n');
  expect(lines.slice(0, 2)).toEqual([
    '\uFEFFname,profile_url,followed_since,list',
    'ann,https://www.instagram.com/ann,2024-01-31,List',
  ]);
  expect(lines.slice(2, 9).map((line) => line.split(',https')[0])).toEqual(
    ["'=1+1", "'+a", "'-a", "'@a", "'00731", "'1e5", 'a,""b""'].map((cell) => `"${cell}"`),
  );
  expect(lines.slice(9)).toEqual(['x,,,List', '']);
});

test('shared text has a heading for each section that has names', () => {
  const sections = [['A', 'x', 'y'], ['B'], ['C', 'z']].map(([title, ...names]) => ({
    title,
    accounts: names.map((name) => ({ name })),
  }));
  expect(toText(sections)).toBe('A\nx\ny\n\nC\nz');
});

test('a name stays one path segment of a profile link', () => {
  expect(profileUrl('../a?b#c')).toBe('https://www.instagram.com/..%2Fa%3Fb%23c');
});

test("the chart's axis has round ticks around any counts", () => {
  expect([roundTicks(0, 0), roundTicks(1, 420), roundTicks(99_870, 100_130)]).toEqual([
    [0, 1],
    [0, 200, 400, 600],
    [99_800, 99_900, 100_000, 100_100, 100_200],
  ]);
});
