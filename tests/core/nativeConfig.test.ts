import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

function run(tool, args, more = {}) {
  const env = { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...more };
  const script = join(dirname(require.resolve('expo/package.json')), 'bin', tool);
  return JSON.parse(execFileSync(process.execPath, [script, ...args, '--json'], { encoding: 'utf8', env }));
}

const generated = (env?) => run('cli', ['config', '--type', 'introspect'], env)._internal.modResults;
const internet = ({ android }) =>
  android.manifest.manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((each) => each['android:name'].endsWith('.INTERNET'));

test('a release has no internet permission, no cloud backup and no push entitlement', () => {
  const config = generated();
  expect(internet(config)).toEqual([
    { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
  ]);
  expect(config.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(config.ios.entitlements).toEqual({});
  expect(config.ios.infoPlist.CFBundleDisplayName).toBe('Follower Analyzer');
});

test('only a development build may reach its bundler', () => {
  expect(internet(generated({ APP_VARIANT: 'development' }))).toEqual([
    { 'android:name': 'android.permission.INTERNET' },
  ]);
});

test.each(['apple', 'android'])('autolinking finds the local module for %s', (platform) => {
  const { modules } = run('autolinking', ['resolve', '--platform', platform]);
  expect(JSON.stringify(modules.find((each) => each.packageName === 'install-info'))).toContain(
    'InstallInfoModule',
  );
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
