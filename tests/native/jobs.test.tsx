import { act, render, renderHook, screen } from '@testing-library/react-native';

import { ProgressPanel } from '../../src/components/ProgressPanel';
import { useJob } from '../../src/hooks/useJob';
import '../../src/i18n';

const { phone } = globalThis;

test('a job keeps the screen awake until it ends, also without a panel', async () => {
  const { result } = await renderHook(useJob);
  let finish;
  await act(async () => void result.current.start(() => new Promise((resolve) => (finish = resolve))));
  expect(phone.wakeLocks.size).toBe(1);

  await act(async () => finish());
  expect([phone.wakeLocks.size, result.current.progress]).toEqual([0, null]);
});

test('a screen that was left starts no job', async () => {
  const { result, unmount } = await renderHook(useJob);
  const { start } = result.current;
  const work = jest.fn(async () => {});
  await unmount();

  await start(work);
  expect(work).not.toHaveBeenCalled();
});

test('a panel needs no provider or job to keep the screen awake, and offers Cancel only if it can', async () => {
  await render(<ProgressPanel title="Working" progress={0.42} />);
  expect(screen.getByText('42%')).toBeOnTheScreen();
  expect([screen.queryByText('Cancel'), phone.wakeLocks.size]).toEqual([null, 1]);

  await screen.unmount();
  expect(phone.wakeLocks.size).toBe(0);
});
