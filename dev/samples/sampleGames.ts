import { TEAMS } from '@/domain/teams';
import type { GameSetup, Team } from '@/domain/types';

import { ScriptedGame } from './ScriptedGame';

const LONG_NAMES = {
  homeName: 'Northern Thunder Hawks A',
  awayName: 'Saint-Jérôme Mammoths 18',
  homeCode: 'NTWA',
  awayCode: 'WWMM',
};

export type SampleScript = (createSampleGame: (setup?: Partial<GameSetup>) => ScriptedGame) => ScriptedGame;

/** Alternates the teams, with 3 s of play before each shot. */
function addShots(game: ScriptedGame, homeCount: number, awayCount: number): ScriptedGame {
  for (let index = 0; index < Math.max(homeCount, awayCount); index += 1) {
    for (const team of TEAMS.filter((side) => index < (side === 'home' ? homeCount : awayCount))) {
      const { currentPeriod, clockRemainingMs } = game.state.game;
      game.runClockTo(currentPeriod, clockRemainingMs - 3000).applyAction({ type: 'add_shot', team });
    }
  }
  return game;
}

function playFirstPeriod(game: ScriptedGame): ScriptedGame {
  return addShots(game.playUntil('12:00'), 10, 8)
    .addGoal('9:03', 'away', { scorer: 91, assist1: 4, assist2: 27 })
    .addGoal('4:40', 'home', { scorer: 8 })
    .addPenalty('1:12', 'away', 12, 'minor', 'holding');
}

function playToPowerPlay(game: ScriptedGame): ScriptedGame {
  addShots(playFirstPeriod(game).playUntil('2nd 18:00'), 6, 5);
  game.addPenalty('16:51', 'away', 4, 'minor', 'hooking').addShot('16:40', 'away');
  return game
    .applyAction({ type: 'undo_event', targetId: game.lastEventId })
    .addGoal('15:02', 'home', { scorer: 19, assist1: 8 })
    .addPenalty('13:14', 'away', 27)
    .playUntil('12:34');
}

function playToLateTie(game: ScriptedGame): ScriptedGame {
  return addShots(playToPowerPlay(game).playUntil('3rd 14:00'), 7, 13)
    .addPenalty('11:20', 'home', 5, 'minor', 'interference')
    .addGoal('10:05', 'away', { scorer: 27, assist1: 91 });
}

function addAttempts(game: ScriptedGame, results: readonly boolean[]): ScriptedGame {
  for (const [index, scored] of results.entries()) {
    game.applyAction({ type: 'add_shootout_attempt', team: index % 2 === 0 ? 'away' : 'home', scored });
  }
  return game;
}

function playCrowdedGame(game: ScriptedGame): ScriptedGame {
  addShots(game.playUntil('18:00'), 104, 98).playUntil('2nd 9:00');
  for (let index = 0; index < 22; index += 1) {
    game.addGoal(`8:${59 - index}`, index < 12 ? 'home' : 'away', { scorer: 88, assist1: 44, assist2: 77 });
  }
  for (let index = 0; index < 11; index += 1) {
    const team: Team = index % 2 === 0 ? 'away' : 'home';
    game.addPenalty(`7:${59 - index}`, team, 80 + index, 'double_minor', 'unsportsmanlike_conduct');
  }
  return game
    .addPenalty('7:40', 'home', 44, 'major', 'checking_from_behind')
    .addPenalty('7:40', 'home', 44, 'misconduct', 'misconduct');
}

const START_CLOCK = { type: 'start_clock' } as const;
const PRO_FORMAT = { tieBreak: 'ot_then_shootout', otSkaterCount: 3, otIntermissionSec: 60 } as const;

/** By the name that `?seed=` takes. The game's id is `sample`. */
export const SAMPLE_SCRIPTS: Record<string, SampleScript> = {
  new: (create) => create(),
  'power-play': (create) => playToPowerPlay(create()).applyAction(START_CLOCK),
  stopped: (create) => playToPowerPlay(create()),
  'last-minute': (create) =>
    playToLateTie(create())
      .addPenalty('4:31', 'home', 44, 'misconduct', 'misconduct')
      .addPenalty('2:12', 'away', 27)
      .addPenalty('0:55', 'away', 4, 'minor', 'slashing')
      .addPenalty('0:43', 'away', 91, 'minor', 'roughing')
      .playUntil('42.7'),
  intermission: (create) => playFirstPeriod(create()).playUntil('0:00').advanceTime(37_000),
  coincidental: (create) =>
    playFirstPeriod(create())
      .addPenalty('2nd 10:00', 'home', 3, 'minor', 'roughing')
      .addPenalty('10:00', 'away', 8, 'minor', 'roughing'),
  consecutive: (create) =>
    playFirstPeriod(create())
      .addPenalty('2nd 10:00', 'away', 8, 'minor', 'boarding')
      .addPenalty('10:00', 'away', 8, 'misconduct', 'misconduct')
      .playUntil('9:20'),
  overtime: (create) => playToLateTie(create(PRO_FORMAT)).addPenalty('OT 3:50', 'away', 9).playUntil('3:12'),
  shootout: (create) =>
    addAttempts(playToLateTie(create(PRO_FORMAT)).playUntil('OT 0:00'), [true, false, false]),
  crowded: (create) => playCrowdedGame(create(LONG_NAMES)),
  final: (create) => playToPowerPlay(create()).playUntil('3rd 0:00'),
  'final-overtime': (create) =>
    addShots(playToLateTie(create()).playUntil('OT 4:00'), 0, 2).addGoal('2:31', 'away'),
  'final-shootout': (create) =>
    addAttempts(playToLateTie(create(PRO_FORMAT)).playUntil('OT 0:00'), [
      true,
      false,
      false,
      true,
      false,
      false,
      false,
      true,
    ]),
  'final-playoff': (create) =>
    playToLateTie(create({ tieBreak: 'repeated_ot', otLengthSec: 1200 })).addGoal('3OT 6:12', 'home', {
      scorer: 8,
    }),
  'final-youth': (create) =>
    playToLateTie(
      create({ tieBreak: 'none', minorLengthSec: 90, majorLengthSec: 240, misconductLengthSec: 480 }),
    ).playUntil('0:00'),
  'final-crowded': (create) => playCrowdedGame(create(LONG_NAMES)).playUntil('3rd 0:00'),
};

const OPPONENTS = [
  ['North Stars', 'NOR'],
  ['Ice Bears', 'ICE'],
  ['Riverside Jets', 'RIV'],
  ['Wolves', 'WOL'],
] as const;

/** A short finished game whose teams and score vary with `index`. */
export function createPastGame(index: number, startMs: number): ScriptedGame {
  const [awayName, awayCode] = OPPONENTS[index % OPPONENTS.length] ?? OPPONENTS[0];
  const game = new ScriptedGame({ awayName, awayCode }, `past-${index}`, startMs);
  const [homeGoalCount, awayGoalCount] = [(index * 2 + 5) % 6, (index + 1) % 5];
  for (let goalIndex = 0; goalIndex < homeGoalCount + awayGoalCount; goalIndex += 1) {
    game.addGoal(`${19 - goalIndex}:15`, goalIndex < homeGoalCount ? 'home' : 'away', {
      scorer: 7 + goalIndex,
    });
  }
  return game.playUntil('OT 0:00');
}
