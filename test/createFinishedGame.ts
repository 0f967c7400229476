import { createTestGame } from './createTestGame';

/** Hawks beat `awayName` 1–0 in regulation, with a shot and a penalty. The game's id is `awayName`. */
export function createFinishedGame(awayName: string, startedAt: Date) {
  return createTestGame({ awayName }, awayName, startedAt.getTime())
    .addShot('18:00', 'away')
    .addPenalty('16:00', 'away', 4)
    .addGoal('15:00', 'home', { scorer: 19 })
    .playUntil('3rd 0:00').state;
}
