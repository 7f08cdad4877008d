// "Open with" and Android's share sheet, from the system's link to Home.
import { screen } from '@testing-library/react-native';

import { installInfo } from '../../src/platform/installInfo';
import { writeFlag } from '../../src/platform/flags';
import { loose, on, ONE, SMALL_FILES, T, TWO, without, zipFile, FOLLOWING } from '../support/exports';
import {
  button,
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
  sendLink,
  shareLink,
  tap,
} from '../support/phoneUser';

const { phone } = globalThis;

/** Zipped again in May, so that only its name tells that it is from 4 March. */
const SMALL_ZIP = zipFile('2026-05-01', SMALL_FILES, { name: `instagram-sample-${ONE}-Ab3dEf7h (1).zip` });
const [LARGER_ZIP] = on(TWO, { fan: T });

async function saveSmallExport() {
  await tap('Save');
  await expectHomeWith(3);
  expect(screen.queryAllByText(/Mar [345], 2026/)).not.toEqual([]);
  await expectNothingLeft();
}

const WAYS = [['Open with', openWithLink], ...(IOS ? [] : [['Share', (file) => shareLink([file])]])];

describe.each(WAYS)('%s', (_way, linkTo) => {
  test('starts the app on the check report', async () => {
    await launch(linkTo(SMALL_ZIP));
    await saveSmallExport();

    expect(filesIn('Download')).toHaveLength(IOS ? 0 : 1);
    expect(phone.sharedUris).toEqual([]);
  });

  test("leads the running app to the check report, and closes Request export's sheet", async () => {
    await launch();
    await tap('Request export');
    await see('Change three settings');

    await sendLink(linkTo(SMALL_ZIP));
    await button('Save');
    expect(screen.queryByText('Change three settings', { includeHiddenElements: true })).toBeNull();
    await saveSmallExport();
  });
});

test('nothing is stored without Save, and Back leads to the welcome', async () => {
  await launch(openWithLink(SMALL_ZIP));
  await button('Save');
  await tap('Back');

  await see('Never signs in');
  await expectNothingLeft();
});

test('a file that arrives while the app is starting is not lost', async () => {
  let finishStarting;
  installInfo.excludeFromBackup.mockReturnValueOnce(new Promise((resolve) => (finishStarting = resolve)));
  await launch();
  await eventually(() => expect(installInfo.excludeFromBackup).toHaveBeenCalled());

  await sendLink(openWithLink(SMALL_ZIP));
  finishStarting();
  await saveSmallExport();
});

test.each(['running', 'starting'])('a file ends the sample of a %s app', async (state) => {
  if (state === 'running') {
    await launch();
    await tap('Try sample data');
    await see('Follower history');
    await sendLink(openWithLink(SMALL_ZIP));
  } else {
    await writeFlag('showingSample', true);
    await launch(openWithLink(SMALL_ZIP));
  }

  await saveSmallExport();
  expect(screen.queryByText('Leave sample')).toBeNull();
});

test('a file replaces the report that is showing, and one Back leaves it', async () => {
  await launch(openWithLink(zipFile(ONE, without(SMALL_FILES, FOLLOWING))));
  await button('Choose another file');

  await sendLink(openWithLink(SMALL_ZIP));
  await button('Save');
  await tap('Back');
  await see('Never signs in');
});

test('a file replaces the pick that is being read', async () => {
  await launch();
  const proceed = delay('read');
  putInPicker([LARGER_ZIP]);
  await tap('Open export file');
  await eventually(() => expect(phone.opened).toHaveLength(1));

  await sendLink(openWithLink(SMALL_ZIP));
  await proceed();
  await saveSmallExport();
});

test('a file that is no export gets its message', async () => {
  await launch(openWithLink(zipFile(ONE, { 'notes.txt': 'Milk' }, { name: '100% notes.zip' })));

  await see("This isn't an Instagram export");
  await expectNothingLeft();
});

test("the app's own links still lead to their screens", async () => {
  await launch('followeranalyzer://instructions');
  expect(await see(/^Go back to the same page/)).toBeOnTheScreen();

  await sendLink('followeranalyzer://expo-sharing');
  await see('Never signs in');
});

onIos("a file outside of the app's inboxes is neither moved nor deleted", async () => {
  await launch(
    put(`file:///Download/Documents/Inbox/${encodeURIComponent(SMALL_ZIP.name)}`, SMALL_ZIP.bytes),
  );
  await saveSmallExport();

  expect(filesIn('Download')).toEqual([`Documents/Inbox/${SMALL_ZIP.name}`]);
});

onAndroid('files that are shared together are one pick', async () => {
  await launch(shareLink(loose(SMALL_FILES)));

  await button('Save');
  expect(phone.opened).toHaveLength(2);
});

onAndroid('a provider that gives no name leaves the one in the address', async () => {
  const document = encodeURIComponent(`primary:Download/${SMALL_ZIP.name}`);
  await launch(put(`content://Download/document/${document}`, SMALL_ZIP.bytes));

  await saveSmallExport();
});

onAndroid('Cancel works while the provider has not even given the name', async () => {
  const proceed = delay('name');
  await launch(openWithLink(SMALL_ZIP));
  await tap('Cancel');
  await see('Never signs in');

  await proceed();
  await expectNothingLeft();
});
