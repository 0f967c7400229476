import type { GameAction } from '@/domain/commands/types';
import { previewAction } from '@/domain/previewAction';
import { createTestGame, parsePeriodTime, type TestGame } from '@/test/createTestGame';

const getPreview = (game: TestGame, action: GameAction) => previewAction(game.state, action, game.nowMs);
const getUndoPreview = (game: TestGame, targetId = game.lastEventId) =>
  getPreview(game, { type: 'undo_event', targetId });
const createPowerPlayGame = () => createTestGame().addPenalty('12:00', 'away', 27);

describe('effects', () => {
  test('undoing a power-play goal names the player who returns to the box', () => {
    expect(getUndoPreview(createPowerPlayGame().addGoal('11:00', 'home')).effects).toEqual([
      'The score goes from 1–0 to 0–0.',
      '#27 returns to the box with 1:00.',
      'Teams play 5v4.',
    ]);
  });

  test('undoing a shot names the total', () => {
    expect(getUndoPreview(createTestGame().addShot('11:00', 'home')).effects).toEqual([
      'Hawks shots go from 1 to 0.',
    ]);
  });

  test('undoing a penalty with no number names the team', () => {
    expect(getUndoPreview(createTestGame().addPenalty('12:00', 'away', null)).effects).toEqual([
      'Wolves penalty minutes go from 2 to 0.',
      'The Wolves player leaves the box.',
      'Teams play 5v5.',
    ]);
  });

  test('Edit clock shows the effect on a running penalty, measured from the running clock', () => {
    const game = createPowerPlayGame().startClock().advanceTime(60_000);

    expect(getPreview(game, { type: 'set_clock', clockMs: 680_000 }).effects).toEqual([
      '#27 Tripping goes from 1:00 to 1:20.',
    ]);
  });

  test('Edit clock lists the goals and penalties that it would move, and no shots', () => {
    const game = createTestGame().addShot('12:05', 'home').addGoal('12:04', 'home', { scorer: 19 });

    expect(
      getPreview(game.addPenalty('12:00', 'away', 27), { type: 'set_clock', clockMs: 730_000 }).effects,
    ).toEqual([
      'Hawks goal by #19 at 1st 12:04 moves to 12:10.',
      'Wolves #27 Tripping at 1st 12:00 moves to 12:10.',
    ]);
  });

  test('moving a goal names its new strength and the penalty that it releases', () => {
    const game = createPowerPlayGame().addGoal('9:58', 'home');

    const preview = getPreview(game, {
      type: 'edit_event',
      targetId: game.lastEventId,
      time: parsePeriodTime('10:03'),
    });

    expect(preview.effects).toEqual([
      'The Hawks goal at 1st 10:03 becomes a power-play goal and releases #27 Tripping.',
    ]);
  });
});

describe('outcomeChange', () => {
  const MISSED_GOAL = { type: 'add_goal', team: 'away', time: parsePeriodTime('3rd 0:01') } as const;
  const createFinalGame = () => createTestGame().addGoal('9:00', 'home').playUntil('3rd 0:00');

  test('is null when the winner stays the same', () => {
    expect(getPreview(createFinalGame(), { ...MISSED_GOAL, team: 'home' }).outcomeChange).toBeNull();
  });

  test('says that a tying goal reopens the game', () => {
    expect(getPreview(createFinalGame(), MISSED_GOAL).outcomeChange).toBe(
      'This ties the game 1–1 and reopens it for overtime.',
    );
  });

  test('says that an untying goal ends the game', () => {
    expect(getPreview(createTestGame().playUntil('3rd 0:00'), MISSED_GOAL).outcomeChange).toBe(
      'This ends the game: Wolves win 1–0.',
    );
  });

  test('says where undoing the overtime winner resumes', () => {
    expect(getUndoPreview(createTestGame().addGoal('OT 2:31', 'away')).outcomeChange).toBe(
      'The game reopens at 0–0, stopped with 2:31 left in OT.',
    );
  });

  test('names the new result of a game that stays final', () => {
    const game = createTestGame().addGoal('9:00', 'home');
    const goalId = game.lastEventId;

    expect(getUndoPreview(game.applyAction({ type: 'end_game' }), goalId).outcomeChange).toBe(
      'The result changes: a 0–0 tie.',
    );
  });

  test('is null for a refused action, which has no effects', () => {
    expect(getPreview(createTestGame().playUntil('OT 4:00'), MISSED_GOAL)).toMatchObject({
      rejection: 'The game would not be tied after regulation, but overtime has already been played.',
      outcomeChange: null,
      effects: [],
    });
  });
});
