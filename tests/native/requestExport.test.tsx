import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { button, eventually, launch, see, tap } from '../support/phoneUser';

const { phone } = globalThis;
const EXPORT_PAGE = 'https://accountscenter.instagram.com/info_and_permissions/dyi/';

const expectLeading = (name) =>
  eventually(() => expect(screen.getByRole('button', { name })).toHaveStyle({ backgroundColor: '#52BAD7' }));

async function requestExport() {
  await tap('Request export');
  await tap("Open Instagram's page");
}

test('the sheet comes before the page, and afterwards Open export file leads, also after a restart', async () => {
  await launch();
  await expectLeading('Request export');
  await tap('Request export');
  expect(screen.getByLabelText('Date range: choose All time instead of Last year')).toBeOnTheScreen();
  await tap('Cancel');
  expect(openURL).not.toHaveBeenCalled();

  await requestExport();
  await expectLeading('Open export file');
  expect(openURL.mock.calls).toEqual([[EXPORT_PAGE]]);

  await screen.unmount();
  await launch();
  await expectLeading('Open export file');
});

test('offline, a link opens only when the user insists, and the check itself makes no request', async () => {
  NetInfo.refresh.mockResolvedValueOnce({ isConnected: false }).mockResolvedValueOnce({ isConnected: false });
  await launch();
  await requestExport();
  await see('Needs internet');
  await tap('Cancel');

  expect(await button('Request export')).toHaveStyle({ backgroundColor: '#52BAD7' });
  expect(openURL).not.toHaveBeenCalled();
  expect(phone.netInfoSettings.reachabilityShouldRun()).toBe(false);

  await requestExport();
  await tap('Open anyway');
  await eventually(() => expect(openURL.mock.calls).toEqual([[EXPORT_PAGE]]));
});
