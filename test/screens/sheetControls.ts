import { fireEvent, screen } from 'expo-router/testing-library';

import { waitForIdle } from '../renderApp';

export async function selectOption(name: string | RegExp, role: 'radio' | 'checkbox' = 'radio') {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
