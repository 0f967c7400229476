import { launchTestApp, launchTestAppWithGame } from './launchTestApp';

test('a change survives a restart', async () => {
  const app = await launchTestAppWithGame();

  await app.settings.updateSettings({ defaultIntermissionMin: 0, haptics: false });

  const { settings } = await launchTestApp(app.device);
  expect(settings.snapshots.getState()).toMatchObject({ defaultIntermissionMin: 0, haptics: false });
});

test('a value out of range is refused', async () => {
  const { settings } = await launchTestAppWithGame();

  await expect(settings.updateSettings({ defaultPeriodMin: 31 })).rejects.toThrow();

  expect(settings.snapshots.getState().defaultPeriodMin).toBe(20);
});

test('a failed change is saved by the change that overlaps it', async () => {
  const app = await launchTestAppWithGame();
  app.connection.failNextWrite();

  await Promise.all([
    app.settings.updateSettings({ horn: false }),
    app.settings.updateSettings({ haptics: false }),
  ]);

  expect(await app.store.loadSettings()).toMatchObject({ horn: false, haptics: false });
  expect(app.getToast()).toBeNull();
});
