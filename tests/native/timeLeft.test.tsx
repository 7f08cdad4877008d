import { act, render, screen } from '@testing-library/react-native';

import { PasswordWait } from '../../src/components/PasswordWait';
import '../../src/i18n';

const waitAt = (progress) => <PasswordWait title="Working" progress={progress} onCancel={() => {}} />;

test.each([
  [2, 0.02, /^Estimating the time left/],
  [4, 0.25, /^About 12 seconds left/],
  [9, 0.9, /^About 1 second left/],
  [10, 0.1, /^About 2 minutes left/],
])('after %d seconds at %d, the wait reads %s', async (seconds, progress, expected) => {
  jest.useFakeTimers();
  await render(waitAt(0));
  await screen.rerender(waitAt(progress));
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
