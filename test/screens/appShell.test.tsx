import { screen } from 'expo-router/testing-library';

import * as welcomeModule from '@/features/home/Welcome';
import { createAppContainer } from '@/services/createAppContainer';
import { createTestGame } from '../createTestGame';
import { createTestDevice } from '../fakes/createTestDevice';
import { pressButton } from './controls';
import { advanceTime, launchApp, mountRoot, renderApp } from './renderApp';

afterEach(() => jest.restoreAllMocks());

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

describe('a corrupt database', () => {
  async function launchWithCorruptDatabase() {
    return launchApp(await createTestDevice(undefined, new Uint8Array(4096).fill(0x5a)));
  }

  test('gets the error screen', async () => {
    await launchWithCorruptDatabase();

    expect(screen.getByText("Couldn't open your games")).toBeOnTheScreen();
    expect(screen.getByText(/^Nothing has been deleted/)).toBeOnTheScreen();
  });

  test('is read again by Retry and never written', async () => {
    const { connection } = await launchWithCorruptDatabase();

    await pressButton('Retry');

    expect(connection.statements).toEqual(['PRAGMA user_version', 'PRAGMA user_version']);
    expect(screen.getByText("Couldn't open your games")).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function launchWithRenderError() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const welcomeSpy = jest.spyOn(welcomeModule, 'Welcome').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    await renderApp();
    return welcomeSpy;
  }

  test('gets the error screen', async () => {
    await launchWithRenderError();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is cleared by Retry', async () => {
    const welcomeSpy = await launchWithRenderError();
    welcomeSpy.mockRestore();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Stoptime' })).toBeOnTheScreen();
  });
});

test('a remounted root runs the game on the same controller', async () => {
  const device = await createTestDevice();
  await device.insertGames([createTestGame().startClock().state]);
  const container = createAppContainer(device);
  await mountRoot(container, '/game/game');
  const expectedController = container.games.findLoadedGame('game');

  screen.unmount();
  // Without the cached query, the root layout loads the stored data again.
  container.queryClient.clear();
  await mountRoot(container, '/game/game');
  await advanceTime(device, 5000);

  expect(container.games.unfinishedGame.getState()).toBe(expectedController);
  expect(device.clock.pendingTimerCount).toBe(1);
  expect(screen.getByRole('timer')).toHaveTextContent('19:55');
});
