import { SAMPLE_SETUP } from '@/dev/samples/ScriptedGame';
import { listRecentTeams } from '@/domain/setup/recentTeams';

test('a team is listed once, with its latest spelling and code', () => {
  const latestGame = {
    ...SAMPLE_SETUP,
    homeName: 'Bears',
    homeCode: 'BEA',
    awayName: 'HAWKS',
    awayCode: 'CHI',
  };

  expect(listRecentTeams([latestGame, SAMPLE_SETUP])).toEqual([
    { name: 'Bears', code: 'BEA' },
    { name: 'HAWKS', code: 'CHI' },
    { name: 'Wolves', code: 'WOL' },
  ]);
});

test('at most eight teams are listed', () => {
  const games = Array.from({ length: 12 }, (_, index) => ({ ...SAMPLE_SETUP, awayName: `Team ${index}` }));

  expect(listRecentTeams(games)).toHaveLength(8);
});
