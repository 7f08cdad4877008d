// From the picker to Home, with providers and copies that behave as they can on a phone.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { installInfo } from '../../src/platform/installInfo';
import { ONE, SMALL_FILES, zipFile } from '../support/exports';
import { pathOf } from '../support/phoneFiles';
import {
  delay,
  eventually,
  expectHomeWith,
  expectNothingLeft,
  filesIn,
  IOS,
  launch,
  onAndroid,
  onIos,
  openWithLink,
  put,
  putInPicker,
  see,
  tap,
} from '../support/phoneUser';

const { phone } = globalThis;
const SMALL_ZIP = zipFile(ONE, SMALL_FILES);

async function pickSmallExport({ unseekable = false } = {}) {
  const [uri] = putInPicker([SMALL_ZIP]);
  if (unseekable) {
    phone.unseekable.add(uri);
  }

  await tap('Open export file');
  return uri;
}

async function save() {
  await tap('Save');
  await expectHomeWith(3);
  await expectNothingLeft();
}

async function cancel() {
  await tap('Cancel');
  await see('Never signs in');
}

const copyExists = () => eventually(() => expect(filesIn('cache')).toHaveLength(1));

test("an import opens the file once, and deletes the picker's copy but never the user's file", async () => {
  await launch();
  await pickSmallExport();
  await save();

  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ multiple: true, copyToCacheDirectory: false, base64: false }),
  );
  expect(phone.opened).toHaveLength(1);
  expect(filesIn('Download')).toHaveLength(IOS ? 0 : 1);
  expect(installInfo.excludeFromBackup).toHaveBeenCalledWith('/Documents/SQLite');
});

test('while reading, the screen stays awake and the percentage lies over the ring', async () => {
  await launch();
  expect(phone.wakeLocks.size).toBe(0);
  const proceed = delay('read');
  await pickSmallExport();

  const label = await see('0%');
  expect(label.parent).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
  expect(phone.wakeLocks.size).toBeGreaterThan(0);

  await proceed();
  await save();
});

test('Cancel in the middle of a read leaves nothing, and the next pick is read', async () => {
  await launch();
  const proceed = delay('read');
  await pickSmallExport();
  await eventually(() => expect(phone.opened).toHaveLength(1));

  await cancel();
  await eventually(() => expect([filesIn('cache'), phone.descriptors.size]).toEqual([[], 0]));
  await proceed();
  await expectNothingLeft();

  await pickSmallExport();
  await save();
});

test('a file that has gone before it is opened gets its message', async () => {
  await launch();
  const [uri] = putInPicker([SMALL_ZIP]);
  rmSync(pathOf(phone, uri));
  await tap('Open export file');

  await see("The file can't be opened");
  await expectNothingLeft();

  putInPicker([SMALL_ZIP]);
  await tap('Choose another file');
  await save();
});

test('after a kill in the middle of a read, the next start removes the copy and has stored nothing', async () => {
  await launch();
  const proceed = delay('read');
  await pickSmallExport({ unseekable: true });
  await eventually(() => expect(phone.opened).toHaveLength(IOS ? 1 : 2));

  // Unmounting tidies up, which a kill does not. So the cache is put back as it was.
  cpSync(join(phone.root, 'cache'), join(phone.root, 'killed'), { recursive: true });
  await screen.unmount();
  await proceed();
  await expectNothingLeft();
  cpSync(join(phone.root, 'killed'), join(phone.root, 'cache'), { recursive: true });
  expect(filesIn('cache')).toHaveLength(1);

  await launch();
  await see('Never signs in');
  expect(filesIn('cache')).toEqual([]);

  await pickSmallExport();
  await save();
});

onIos('the copy leaves the inbox at once, so that a purge in the middle of a read does no harm', async () => {
  await launch();
  const proceed = delay('read');
  await pickSmallExport();
  await copyExists();
  expect(filesIn('tmp')).toEqual([]);

  for (const folder of ['tmp', 'cache']) {
    filesIn(folder).forEach((name) => rmSync(join(phone.root, folder, name)));
  }
  await proceed();
  await save();
});

onIos('start-up and Delete all data empty the inboxes, and touch nothing else', async () => {
  const others = ['tmp/other/keep', 'Documents/SQLite/keep', 'cache/keep'];
  const remaining = () => filesIn('tmp', 'Documents', 'cache');
  function leaveCopies() {
    openWithLink(SMALL_ZIP);
    put('file:///tmp/app.followeranalyzer-Inbox/old.zip', SMALL_ZIP.bytes);
    put('file:///cache/picked/1', SMALL_ZIP.bytes);
  }
  others.forEach((path) => put(`file:///${path}`, ''));

  leaveCopies();
  await launch();
  await pickSmallExport();
  await tap('Save');
  await expectHomeWith(3);
  expect(remaining()).toEqual(['other/keep', 'SQLite/keep', 'keep']);

  leaveCopies();
  await tap('More', 'tab');
  await tap('Delete all data');
  await tap('Delete');
  await eventually(() => expect(remaining()).toEqual(['other/keep', 'SQLite/keep', 'keep']));
});

onAndroid('a slow provider is waited for, and its file is read without a copy', async () => {
  await launch();
  const [opened, read] = [delay('open'), delay('read')];
  const uri = await pickSmallExport();
  await see('Reading your export');

  await opened();
  await eventually(() => expect(phone.opened).toEqual([uri]));
  expect(filesIn('cache')).toEqual([]);
  await read();
  await save();
});

onAndroid('Cancel stops the wait for a provider that never answers', async () => {
  await launch();
  delay('open');
  await pickSmallExport();

  await cancel();
  await expectNothingLeft();
  expect(phone.opened).toEqual([]);
});

onAndroid('a provider that cannot seek is asked once, and read from a copy', async () => {
  await launch();
  const uri = await pickSmallExport({ unseekable: true });
  await save();

  expect(phone.opened).toEqual([uri, expect.stringMatching(/^file:\/\/\/cache\//)]);
  expect(filesIn('Download')).toHaveLength(1);
});

onAndroid('Cancel stops the copy of a stream, and deletes the half that was written', async () => {
  await launch();
  delay('copy');
  await pickSmallExport({ unseekable: true });
  await copyExists();

  await cancel();
  await expectNothingLeft();
});

onAndroid('Expo Go reads a copy, and deletes one that is finished only after Cancel', async () => {
  phone.isExpoGo = true;
  await launch();
  const proceed = delay('copy');
  await pickSmallExport();
  await cancel();
  await proceed();
  await eventually(() => expect(phone.opened).toHaveLength(1));
  await expectNothingLeft();

  await pickSmallExport();
  await save();
});
