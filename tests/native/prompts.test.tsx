import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { PromptProvider } from '../../src/components/frame/PromptProvider';
import { usePrompts } from '../../src/hooks/usePrompts';
import '../../src/i18n';

const prompts = {};
const answers = [];

function Asker({ name, options }) {
  Object.assign(prompts, { [name]: usePrompts(options) });
  return null;
}

async function ask(asker, title) {
  await act(async () => {
    void prompts[asker].confirm(title, 'Body', { label: 'Yes' }).then((yes) => answers.push([title, yes]));
  });
}

beforeEach(async () => {
  answers.length = 0;
  await renderRouter({
    _layout: () => (
      <PromptProvider>
        <Asker name="app" options={{ appWide: true }} />
        <Stack />
      </PromptProvider>
    ),
    index: () => <Asker name="home" />,
    pushed: () => <Asker name="pushed" />,
  });
  await act(async () => router.push('/pushed'));
});

test("leaving a screen cancels its open, waiting and late questions, and not the app's", async () => {
  await ask('pushed', 'Open');
  await ask('pushed', 'Waiting');
  await ask('app', 'For the app');
  expect([screen.getByText('Open'), screen.queryByText('Waiting')]).toEqual([expect.anything(), null]);

  await act(async () => router.back());
  await ask('pushed', 'Late');
  await fireEvent.press(screen.getByText('Yes'));
  expect(answers).toEqual([
    ['Open', false],
    ['Waiting', false],
    ['Late', false],
    ['For the app', true],
  ]);
});

test('the back button cancels the prompt in view, and the next one follows', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await ask('pushed', 'First');
  await ask('pushed', 'Second');

  const [, pressBack] = listen.mock.lastCall;
  await act(async () => expect(pressBack()).toBe(true));
  await fireEvent.press(screen.getByText('Yes'));
  expect(answers).toEqual([
    ['First', false],
    ['Second', true],
  ]);
});
