import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareText } from '../../src/platform/shareSheet';

const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

test('a text of 20,000 characters is shared as text', async () => {
  const message = 'a'.repeat(20_000);
  await shareText('list.txt', message);
  expect([share.mock.calls, shareAsync.mock.calls]).toEqual([[[{ message }]], []]);
});

test('a longer one is shared as a file', async () => {
  const message = 'ż'.repeat(20_001);
  await shareText('list.txt', message);
  expect([share.mock.calls, shareAsync.mock.calls]).toEqual([
    [],
    [['file:///cache/shared/list.txt', { mimeType: 'text/plain' }]],
  ]);
  expect(readFileSync(join(globalThis.phone.root, 'cache/shared/list.txt'), 'utf8')).toBe(message);
});
