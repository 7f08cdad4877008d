// The phone's code path, from the routes down to the calls that reach the native libraries.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { renderRouter } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { connect } from '../../scripts/node/platform';
import { at, exported, ONE, SMALL_FILES, T, U, V, zipped } from '../support/exports';

const { phone } = globalThis;
const PATIENCE = { timeout: 10_000 };
const IOS = Platform.OS === 'ios';
const filesIn = (folder) => readdirSync(join(phone.root, folder), { recursive: true });
const see = (text) => screen.findByText(text, {}, PATIENCE);
const tap = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }, PATIENCE));
const scheduled = (expected) =>
  waitFor(() => expect([...phone.scheduled.values()]).toEqual(expected), PATIENCE);

async function launch() {
  await renderRouter('app');
  // The last day of a month, and a Sunday.
  jest.setSystemTime(at('2026-05-31') * 1000);
}

/** iOS hands over a copy, and Android the user's own file. */
function offer({ name, bytes }) {
  const uri = IOS ? `file:///tmp/${name}` : `content://Download/${name}`;
  writeFileSync(join(phone.root, IOS ? 'tmp' : 'Download', name), bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri }] });
  return uri;
}

async function importExport([file]) {
  offer(file);
  await tap('Open export file');
  await tap('Save');
  await see('Follower history');
}

async function chooseTime(hour, minute) {
  if (!IOS) {
    await tap(/^Time: /);
  }
  const [picker] = (IOS ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall;
  await act(() => picker.onValueChange({}, new Date(2026, 4, 31, hour, minute)));
}

async function chooseReminder(frequency) {
  await tap(/^Export reminder/);
  await tap(frequency);
}

test('acceptance 9: the share sheet gets the CSV or the text, and files do not pile up', async () => {
  const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch();
  await importExport(exported(ONE, { fan: T }, { star: U, club: V }));
  await tap('Lists', 'tab');
  await tap('Share list');
  await tap('CSV for spreadsheets');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/not-following-back.csv', {
      mimeType: 'text/csv',
    }),
  );
  expect(readFileSync(join(phone.root, 'cache/shared/not-following-back.csv'), 'utf8').split('\r\n')).toEqual(
    [
      '\uFEFFname,profile_url,followed_since,list',
      expect.stringMatching(/^club,https:\/\/www.instagram.com\/club,2024-07-0[78],Not following back$/),
      expect.stringMatching(/^star,/),
      '',
    ],
  );

  await fireEvent(await screen.findByRole('button', { name: /club/ }), 'accessibilityAction');
  await see(/^1 account/);
  await tap('Share list');
  await tap('Text');
  await waitFor(() => expect(shareText).toHaveBeenCalledWith({ message: 'Not following back\nstar' }));

  await tap('Ignored', 'tab');
  await tap('Share list');
  await tap('CSV for spreadsheets');
  await waitFor(() => expect(readdirSync(join(phone.root, 'cache/shared'))).toEqual(['ignored.csv']));
});

test('exactly one reminder is scheduled after a change or a restore, and none after a delete', async () => {
  const reminder = (trigger, title = 'Time for a new export') => [
    {
      identifier: 'reminder',
      content: { title, body: expect.any(String) },
      trigger: { hour: 18, minute: 0, channelId: 'reminder', ...trigger },
    },
  ];
  await launch();
  await importExport(zipped(ONE, SMALL_FILES));
  await tap('Reminder off');
  await chooseReminder('Daily');
  await scheduled(reminder({ type: 'daily' }));
  await chooseTime(7, 30);
  await scheduled(reminder({ type: 'daily', hour: 7, minute: 30 }));
  await chooseTime(18, 0);
  await chooseReminder('Weekly');
  await scheduled(reminder({ type: 'weekly', weekday: new Date().getDay() + 1 }));
  await chooseReminder('Monthly');
  const monthly = reminder({ type: 'monthly', day: Math.min(28, new Date().getDate()) });
  await scheduled(monthly);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(IOS ? 0 : 5);

  await tap('Back');
  await tap('More', 'tab');
  await tap('Backup');
  await tap('Create backup');
  await see('Backup created');
  const [[uri, options]] = shareAsync.mock.calls;
  expect([uri, options]).toEqual([
    expect.stringMatching(/\/follower-analyzer-2026-0[56]-\d\d\.fabackup$/),
    { mimeType: 'application/octet-stream' },
  ]);
  const backup = { name: 'b.fabackup', bytes: readFileSync(join(phone.root, uri.replace('file://', ''))) };

  await tap('Back');
  await tap('Delete all data');
  await tap('Delete');
  await scheduled([]);
  expect(filesIn('cache')).toEqual([]);

  offer(backup);
  await tap('Restore a backup');
  await tap('Choose backup file');
  await tap('Restore');
  await tap('Replace');
  await scheduled(monthly);
  await tap('Monthly reminder');
  await tap(/^Language/);
  await tap('Deutsch');
  await scheduled(reminder(monthly[0].trigger, 'Zeit für einen neuen Export'));
  await tap(/^Sprache/);
  await tap('English');
});

test('acceptance 11: without permission nothing is scheduled, and the hint leads to the settings', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await launch();
  await importExport(zipped(ONE, SMALL_FILES));
  await tap('Reminder off');
  await chooseReminder('Daily');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: /^Export reminder\s*Off$/ })).toBeOnTheScreen();
  await scheduled([]);
});

test('a database from a newer version gets its own screen', async () => {
  await connect(join(phone.root, 'followers.db')).exec('PRAGMA user_version = 99');
  await launch();
  expect(await see('Your data is from a newer version')).toBeOnTheScreen();
});
