// The phone's code path, from the routes down to the calls that reach the native libraries.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { connect, nodeCrypto } from '../../scripts/node/platform';
import { createBackup } from '../../src/backup/backup';
import { defaultSettings } from '../../src/settings/settings';
import { createPace } from '../../src/utils/pace';
import { exported, on, ONE, SMALL_FILES, T, U, V, zipped } from '../support/exports';
import { databaseOf } from '../support/history';
import { eventually, filesIn, IOS, launch, putInPicker, see, tap } from '../support/phoneUser';

const { phone } = globalThis;
const scheduled = (expected) => eventually(() => expect([...phone.scheduled.values()]).toEqual(expected));

async function importExport(files) {
  putInPicker(files);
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
  await eventually(() =>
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
  await eventually(() => expect(shareText).toHaveBeenCalledWith({ message: 'Not following back\nstar' }));

  await tap(/^Ignored/, 'tab');
  await tap('Share list');
  await tap('CSV for spreadsheets');
  await eventually(() => expect(readdirSync(join(phone.root, 'cache/shared'))).toEqual(['ignored.csv']));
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
  await see('Check that the file was saved');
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

  putInPicker([backup]);
  await tap('Restore a backup');
  await tap('Choose backup file');
  await tap('Restore');
  await scheduled(monthly);
  await tap('Monthly reminder');
  await tap(/^Language/);
  await tap('Deutsch');
  await scheduled(reminder(monthly[0].trigger, 'Zeit für einen neuen Export'));
  await tap(/^Sprache/);
  await tap('English');
});

test('acceptance 11: without permission the reminder is off, and works once that is granted', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await launch();
  await importExport(zipped(ONE, SMALL_FILES));
  await tap('Reminder off');
  await chooseReminder('Daily');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: /^Export reminder\s*Off$/ })).toBeOnTheScreen();
  await scheduled([]);

  await chooseReminder('Daily');
  await scheduled([expect.objectContaining({ trigger: expect.objectContaining({ type: 'daily' }) })]);
  expect(screen.getByRole('button', { name: /^Export reminder\s*Daily$/ })).toBeOnTheScreen();
  expect(screen.queryByText("Notifications aren't allowed")).toBeNull();
});

test('a restore where notifications are refused says why the reminder is off', async () => {
  const settings = { ...defaultSettings('en'), reminder: 'weekly' };
  const options = { settings, password: '', crypto: nodeCrypto, pace: createPace() };
  jest.useRealTimers();
  const bytes = await createBackup(await databaseOf(on(ONE)), options);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await launch();
  putInPicker([{ name: 'b.fabackup', bytes }]);
  await tap('Restore a backup');
  await tap('Choose backup file');
  await tap('Restore');
  await see("Notifications aren't allowed");
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await see('Reminder off');
  await scheduled([]);
});

test('a dismissed share sheet is no failure, and nothing is claimed to be saved', async () => {
  // expo-sharing resolves in the same way whether the file was taken or the sheet was dismissed.
  const sheet = {};
  shareAsync.mockImplementationOnce(() => new Promise((resolve) => (sheet.dismiss = resolve)));
  const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await launch();
  await importExport(zipped(ONE, SMALL_FILES));

  await tap('Lists', 'tab');
  for (const times of [1, 2]) {
    await tap('Share list');
    await tap('Text');
    await eventually(() => expect(shareText).toHaveBeenCalledTimes(times));
  }

  await tap('More', 'tab');
  await tap('Backup');
  await tap('Create backup');
  await eventually(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  await act(async () => sheet.dismiss());
  await see(/^The app can't see whether you saved follower-analyzer-/);
  expect(screen.queryByText(/created|didn't work/i)).toBeNull();
});

test('a failed query shows the crash screen, and Try again brings the data back', async () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  const file = connect(join(phone.root, 'followers.db'));
  await launch();
  await importExport(zipped(ONE, SMALL_FILES));

  await file.exec('ALTER TABLE cleanup_actions RENAME TO mislaid');
  await act(async () => router.navigate('/cleanup'));
  await see("That didn't work");
  expect(screen.getByText(/^Nothing was lost.*no such table: cleanup_actions/s)).toBeOnTheScreen();

  await file.exec('ALTER TABLE mislaid RENAME TO cleanup_actions');
  await tap('Try again');
  await see(/^(In the queue|Follower history)$/);
  await act(async () => router.navigate('/cleanup'));
  await see('star');
  report.mockRestore();
});

test('a database from a newer version gets its own screen', async () => {
  await connect(join(phone.root, 'followers.db')).exec('PRAGMA user_version = 99');
  await launch();
  expect(await see('Your data is from a newer version')).toBeOnTheScreen();
});
