import { act, fireEvent, screen } from 'expo-router/testing-library';
import { waitForIdle } from './renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

/** Puts a finger on the button and leaves it there. */
export async function startPress(name: string | RegExp) {
  const button = getButton(name);
  fireEvent(button, 'pressIn');
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {
    async releasePress() {
      fireEvent(button, 'pressOut');
      fireEvent.press(button);
      await waitForIdle();
    },
    async cancelPress() {
      fireEvent(button, 'pressOut');
      await waitForIdle();
    },
  };
}

export async function pressButton(name: string | RegExp) {
  const { releasePress } = await startPress(name);
  await releasePress();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

/** Presses the button `pressCount` times within one frame. */
export async function pressRepeatedly(name: string | RegExp, pressCount: number) {
  const button = getButton(name);
  act(() => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(button);
  });
  await waitForIdle();
}

/** Uses the accessibility action, which also works on a disabled button. */
export async function longPressButton(name: string | RegExp) {
  const { onAccessibilityAction } = getButton(name).props;
  act(() => void onAccessibilityAction({ nativeEvent: { actionName: 'longpress' } }));
  await waitForIdle();
}

/** Presses each character of `keys` on the open sheet's number pad. */
export function typeKeys(keys: string) {
  return pressButtons(...[...keys].map((key) => (key === '.' ? 'Decimal point' : key)));
}

export async function selectOption(name: string | RegExp, role: 'radio' | 'checkbox' | 'switch' = 'radio') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

export async function enterTeamNames(homeName: string, awayName: string) {
  await enterText('Home team name', homeName);
  await enterText('Away team name', awayName);
}
