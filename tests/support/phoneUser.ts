// What a user and the system do to the app on the stand-in phone.
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { renderRouter } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { at } from './exports';
import { pathOf } from './phoneFiles';

const { phone } = globalThis;
const PATIENCE = { timeout: 10_000 };

export const IOS = Platform.OS === 'ios';

/** Tests of what only one platform has. */
export const onIos = IOS ? test : () => {};
export const onAndroid = IOS ? () => {} : test;

export const see = (text) => screen.findByText(text, {}, PATIENCE);
export const button = (name) => screen.findByRole('button', { name }, PATIENCE);
export const tap = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }, PATIENCE));
export const eventually = (check) => waitFor(check, PATIENCE);

export const filesIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(join(phone.root, folder), { recursive: true }).filter((path) =>
      statSync(join(phone.root, folder, path)).isFile(),
    ),
  );

export async function expectHomeWith(followers) {
  await see('Follower history');
  await button(new RegExp(`^${followers}\\s*Followers`));
}

/** No copy of a file, no open file and no hold on the screen. */
export const expectNothingLeft = () =>
  eventually(() =>
    expect({
      files: filesIn('cache', 'tmp', 'Documents'),
      descriptors: phone.descriptors.size,
      wakeLocks: phone.wakeLocks.size,
    }).toEqual({ files: [], descriptors: 0, wakeLocks: 0 }),
  );

/** Starts the app, as the system does for a link if there is one. */
export async function launch(link = null) {
  phone.launchLink = link;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  await renderRouter('app', { initialUrl: null });
  jest.setSystemTime(at('2026-05-31') * 1000);
}

/** Hands a link to the running app. */
export const sendLink = (url) =>
  act(() => Promise.all([...phone.linkListeners].map((listener) => listener({ url }))));

export function put(uri, bytes) {
  mkdirSync(dirname(pathOf(phone, uri)), { recursive: true });
  writeFileSync(pathOf(phone, uri), bytes);
  return uri;
}

/** iOS hands over a copy in `inbox`. Android hands over the user's file, by a number that hides its name. */
function handOver({ name, bytes }, inbox) {
  if (IOS) {
    return put(`file:///private/${inbox}/${encodeURIComponent(name)}`, bytes);
  }

  const uri = `content://Download/${1000 + phone.displayNames.size}`;
  phone.displayNames.set(uri, name);
  return put(uri, bytes);
}

/** The link that "Open with" gives for a file. */
export const openWithLink = (file) => handOver(file, 'Documents/Inbox');

/** The link that Android's share sheet gives for these files. */
export function shareLink(files) {
  phone.sharedUris = files.map(openWithLink);
  return 'followeranalyzer://expo-sharing';
}

/** Sets what the picker answers next, and returns the files' addresses. */
export function putInPicker(files) {
  const assets = files.map((file) => ({
    name: file.name,
    uri: handOver(file, 'tmp/app.followeranalyzer-Inbox'),
  }));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  return assets.map(({ uri }) => uri);
}

/** Makes a step of reading wait, and returns the function that lets it go on. */
export function delay(step) {
  let proceed;
  phone.delays[step] = new Promise((resolve) => (proceed = resolve));
  return () => act(async () => proceed());
}
