import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function run(tool, args, more = {}) {
  const env = {
    ...process.env,
    APP_VARIANT: '',
    BUILD_NUMBER: '',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...more,
  };
  const script = join(dirname(require.resolve('expo/package.json')), 'bin', tool);
  return JSON.parse(
    execFileSync(process.execPath, [script, ...args, '--json'], { encoding: 'utf8', env, stdio: 'pipe' }),
  );
}

const introspect = (env?) => run('cli', ['config', '--type', 'introspect'], env);
const generated = (env?) => introspect(env)._internal.modResults;
const internet = ({ android }) =>
  android.manifest.manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((each) => each['android:name'].endsWith('.INTERNET'));

let config;
beforeAll(() => {
  config = generated();
});

test('a release has no internet permission, no cloud backup and no entitlement', () => {
  expect(internet(config)).toEqual([
    { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
  ]);
  expect(config.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(config.ios.entitlements).toEqual({});
  expect(config.ios.infoPlist.CFBundleDisplayName).toBe('Follower Analyzer');
});

test('Android offers the app for opening and sharing a ZIP, and asks no permission for it', () => {
  const { application, 'uses-permission': permissions } = config.android.manifest.manifest;
  const [activity] = application[0].activity;
  const values = (tags, key) => [...new Set(tags.flatMap(({ $ }) => $[`android:${key}`] ?? []))];
  const filters = activity['intent-filter']
    .map(({ action, category, data = [] }) => ({
      actions: values(action, 'name'),
      categories: values(category, 'name'),
      schemes: values(data, 'scheme'),
      types: values(data, 'mimeType'),
    }))
    .filter(({ types }) => types.length > 0);
  const forZips = (action, schemes) => ({
    actions: [`android.intent.action.${action}`],
    categories: ['android.intent.category.DEFAULT'],
    schemes,
    types: ['application/zip', 'application/x-zip', 'application/x-zip-compressed'],
  });

  expect(filters).toHaveLength(3);
  expect(filters).toEqual(
    expect.arrayContaining([forZips('VIEW', ['content']), forZips('SEND', []), forZips('SEND_MULTIPLE', [])]),
  );
  expect(activity.$['android:launchMode']).toBe('singleTask');
  expect(config.android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'share_into_scheme' }),
      _: 'followeranalyzer',
    }),
  );

  const granted = permissions.filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(values(granted, 'name')).toEqual(['android.permission.VIBRATE']);
});

test('iOS offers the app for a ZIP, hands it a copy, and shows its folder to nobody', () => {
  const { infoPlist } = config.ios;
  expect(infoPlist.CFBundleDocumentTypes).toEqual([
    expect.objectContaining({
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ['public.zip-archive'],
    }),
  ]);
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(Object.keys(infoPlist).filter((key) => /FileSharing|AppGroup|UsageDescription/.test(key))).toEqual(
    [],
  );
});

test('BUILD_NUMBER numbers the uploads to both stores', () => {
  const { android, _internal } = introspect({ BUILD_NUMBER: '42' });
  expect([android.versionCode, _internal.modResults.ios.infoPlist.CFBundleVersion]).toEqual([42, '42']);
  expect(config.ios.infoPlist.CFBundleVersion).toBe('1');
  expect(() => introspect({ BUILD_NUMBER: '1.5' })).toThrow('BUILD_NUMBER must be a whole number');
});

test('only a development build may reach its bundler', () => {
  expect(internet(generated({ APP_VARIANT: 'development' }))).toEqual([
    { 'android:name': 'android.permission.INTERNET' },
  ]);
});

test.each([
  ['apple', 'install-info', 'InstallInfoModule'],
  ['android', 'install-info', 'InstallInfoModule'],
  ['android', 'provided-files', 'ProvidedFilesModule'],
])('autolinking for %s finds the local module %s', (platform, name, className) => {
  const { modules } = run('autolinking', ['resolve', '--platform', platform]);
  expect(JSON.stringify(modules.find((each) => each.packageName === name))).toContain(className);
});

test('the source has no request or web view, and its only addresses and secret field are the known ones', () => {
  const sources = ['app', 'src'].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((path) => /\.tsx?$/.test(path))
      .map((path) => [path.split(/[\\/]/).pop(), readFileSync(join(folder, path), 'utf8')]),
  );
  const having = (pattern) =>
    sources
      .filter(([, text]) => pattern.test(text))
      .map(([name]) => name)
      .sort();
  expect(
    having(/\bfetch\(|XMLHttpRequest|WebSocket|WebView|<iframe|'use dom'|downloadFile|PushToken/),
  ).toEqual([]);
  expect(having(/https?:\/\//)).toEqual(['inventedExport.ts', 'links.ts']);
  expect(having(/secureTextEntry/)).toEqual(['PassphraseField.tsx']);
});
