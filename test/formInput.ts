import { fireEvent, screen } from 'expo-router/testing-library';

import { waitForIdle } from './renderApp';

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

export async function pressOption(role: 'radio' | 'switch', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}
