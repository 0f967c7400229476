import { SAMPLE_SETUP } from '@/dev/samples/ScriptedGame';
import type { GameAction } from '@/domain/commands/types';
import { createTestGame, type TestGame } from '@/test/createTestGame';

import {
  createFinishedState,
  HOME_GOAL,
  HOME_SHOT,
  launchTestAppWithGame,
  START_CLOCK,
  type TestApp,
} from './launchTestApp';

type Operation = (app: TestApp) => Promise<unknown>;

const PENALTY = { playerNumber: 4, infraction: 'hooking', penaltyType: 'minor' } as const;
const PENALTY_ID = createTestGame().addPenalty('12:00', 'away', 7).lastEventId;

const createLiveGame = () => createTestGame().addPenalty('12:00', 'away', 7).playUntil('11:00');
const createShootoutGame = () =>
  createTestGame({ tieBreak: 'shootout' })
    .playUntil('3rd 0:00')
    .applyAction({ type: 'add_shootout_attempt', team: 'home', scored: true });

function observeApp({ connection, controller, games, settings }: TestApp) {
  const tables = ['games', 'events', 'penalties', 'settings'];
  // A repeated manager operation generates new ids.
  const removeIds = (value: unknown) => JSON.stringify(value ?? null).replace(/id-\d+/g, 'id');
  return {
    rows: removeIds(tables.map((table) => connection.database.exec(`SELECT * FROM ${table}`)[0]?.values)),
    state: controller.getState(),
    unfinishedGameId: removeIds(games.unfinishedGame.getState()?.getState().game.id),
    settings: settings.snapshots.getState(),
  };
}

/** Fails each statement of `operation` in turn. Each time nothing changes, and `retry` then completes it. */
async function checkEachStatementFailure(createGame: () => TestGame, operation: Operation, retry: Operation) {
  const launchSubject = () => launchTestAppWithGame(createGame(), [createFinishedState()]);
  const reference = await launchSubject();
  reference.connection.statements.length = 0;
  await operation(reference);
  const statementCount = reference.connection.statements.length;
  expect(statementCount).toBeGreaterThan(0);

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
    const app = await launchSubject();
    const observationBefore = observeApp(app);
    app.connection.statements.length = 0;
    app.connection.shouldFailStatement = () => app.connection.statements.length === failingIndex + 1;

    await Promise.allSettled([operation(app)]);
    expect(observeApp(app)).toEqual(observationBefore);

    await retry(app);
    expect(observeApp(app)).toEqual(observeApp(reference));
    expect(app.getToast()).toBeNull();
  }
}

test.each<[GameAction, () => TestGame]>([
  [START_CLOCK, createLiveGame],
  [{ type: 'stop_clock' }, () => createLiveGame().startClock()],
  [{ type: 'adjust_clock', deltaMs: 10_000 }, () => createLiveGame().playUntil('9:55')],
  [{ type: 'set_clock', clockMs: 0 }, createLiveGame],
  [{ type: 'end_period', period: 1 }, createLiveGame],
  [{ type: 'skip_intermission' }, () => createLiveGame().endPeriod()],
  [{ type: 'reopen_period' }, () => createLiveGame().endPeriod()],
  [{ type: 'end_game' }, createLiveGame],
  [{ type: 'reopen_game' }, () => createLiveGame().addGoal('OT 2:00', 'home')],
  [HOME_SHOT, createLiveGame],
  [HOME_GOAL, createLiveGame],
  [{ type: 'add_penalty', team: 'home', penalty: PENALTY }, createLiveGame],
  [{ type: 'edit_event', targetId: PENALTY_ID, team: 'home', penalty: PENALTY }, createLiveGame],
  [{ type: 'undo_event', targetId: PENALTY_ID }, createLiveGame],
  [{ type: 'restore_event', targetId: PENALTY_ID }, () => createLiveGame().undoEvent(PENALTY_ID)],
  [{ type: 'release_penalty', targetId: PENALTY_ID }, createLiveGame],
  [
    { type: 'cancel_release', targetId: PENALTY_ID },
    () => createLiveGame().applyAction({ type: 'release_penalty', targetId: PENALTY_ID }),
  ],
  [
    { type: 'set_coincidental_choice', targetId: PENALTY_ID, choice: 'substitute' },
    () => createTestGame().addPenalty('12:00', 'away', 7).addPenalty('12:00', 'home', 4),
  ],
  [{ type: 'add_shootout_attempt', team: 'away', scored: true }, createShootoutGame],
  [{ type: 'undo_shootout_attempt' }, createShootoutGame],
])('a failure of any statement of %j rolls back, and Retry saves it', async (action, createGame) => {
  await checkEachStatementFailure(
    createGame,
    (app) => app.submitActions(action),
    (app) => app.pressRetry(),
  );
});

test('a failure of a settings write rolls back, and Retry saves it', async () => {
  await checkEachStatementFailure(
    createLiveGame,
    (app) => app.settings.updateSettings({ horn: false }),
    (app) => app.pressRetry(),
  );
});

const reopenFinishedGame =
  (resolution: 'end' | 'discard'): Operation =>
  async ({ games }) => {
    const controller = await games.loadGame('finished');
    if (controller) await games.reopenGame(controller, { type: 'reopen_game' }, resolution);
  };

test.each<[string, Operation]>([
  ['start and end', ({ games }) => games.startGame(SAMPLE_SETUP, 'end')],
  ['start and discard', ({ games }) => games.startGame(SAMPLE_SETUP, 'discard')],
  ['reopen and end', reopenFinishedGame('end')],
  ['reopen and discard', reopenFinishedGame('discard')],
  ['delete', ({ games }) => games.deleteGame('finished')],
  [
    'restore',
    ({ games }) => games.restoreGames([createFinishedState('first'), createFinishedState('second')]),
  ],
])('a failure of any statement of %s changes nothing, and a second call saves it', async (_, operation) => {
  await checkEachStatementFailure(createLiveGame, operation, operation);
});
