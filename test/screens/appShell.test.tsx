import { screen } from 'expo-router/testing-library';

import { createTestDevice } from '../fakes/createTestDevice';
import { launchApp, pressButton, renderApp } from '../renderApp';

test('an unknown route offers the way to Home', async () => {
  await renderApp('/nowhere');

  await pressButton('Go to Home');

  expect(screen).toHavePathname('/');
});

test('a database of a newer version asks for an update', async () => {
  const device = await createTestDevice();
  device.connection.database.run('PRAGMA user_version = 99');

  await launchApp(device);

  expect(screen.getByText(/saved by a newer version of Stoptime/)).toBeOnTheScreen();
});

test('Retry opens the app after the database failed to open', async () => {
  const device = await createTestDevice();
  device.connection.shouldFailStatement = () => true;
  await launchApp(device, '/nowhere');
  device.connection.shouldFailStatement = () => false;

  await pressButton('Retry');

  expect(screen.queryByText("Couldn't open your games")).not.toBeOnTheScreen();
});
