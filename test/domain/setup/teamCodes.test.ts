import { DEFAULT_SETTINGS } from '@/domain/setup/settings';
import { createSetupValues } from '@/domain/setup/setupSchema';
import { changeTeamCode, changeTeamName, selectRecentTeam } from '@/domain/setup/teamCodes';

const { teams: EMPTY_TEAMS } = createSetupValues(DEFAULT_SETTINGS);

function getCodes(homeName: string, awayName: string) {
  const { home, away } = changeTeamName(changeTeamName(EMPTY_TEAMS, 'home', homeName), 'away', awayName);
  return [home.code, away.code];
}

test.each([
  ['Hawks', 'HAW'],
  ['Élan', 'ÉLA'],
  ['E\u0301lan', 'ÉLA'],
  ['67s Ottawa', 'OTT'],
  ['49ers', 'ERS'],
  ['Füße', 'FÜS'],
  ['Спартак', 'СПА'],
  ['北京', '北京'],
  ['🏒 St. Paul', 'STP'],
  ['   ', ''],
])('the generated code of %j is %j', (name, expectedCode) => {
  expect(changeTeamName(EMPTY_TEAMS, 'home', name).home.code).toBe(expectedCode);
});

test('names without a letter get HOME and AWAY', () => {
  expect(getCodes('1967', '🏒')).toEqual(['HOME', 'AWAY']);
});

test.each([
  ['Hawks Red', 'Hawks Blue', ['HAWR', 'HAWB']],
  ['Hawks 1', 'Hawks 2', ['HAWH', 'HAWA']],
  ['Hawks', 'Hawks Blue', ['HAWH', 'HAWB']],
  ['Hawks', 'Hawks Hill', ['HOME', 'AWAY']],
])('%j and %j get different codes', (homeName, awayName, expectedCodes) => {
  expect(getCodes(homeName, awayName)).toEqual(expectedCodes);
});

test('a name change keeps a typed code', () => {
  const teams = changeTeamCode(EMPTY_TEAMS, 'home', 'chi');

  expect(changeTeamName(teams, 'home', 'Hawks').home.code).toBe('chi');
});

test('a cleared code follows the name again', () => {
  const teams = changeTeamCode(EMPTY_TEAMS, 'home', '');

  expect(changeTeamName(teams, 'home', 'Hawks').home.code).toBe('HAW');
});

test("a generated code avoids the opponent's typed code", () => {
  const teams = changeTeamCode(EMPTY_TEAMS, 'home', 'wol');

  expect(changeTeamName(teams, 'away', 'Wolves').away.code).toBe('WOLV');
});

test("a recent team's code is replaced when its name changes", () => {
  const teams = selectRecentTeam(EMPTY_TEAMS, 'home', { name: 'Hawks', code: 'CHI' });

  expect(changeTeamName(teams, 'home', 'Bears').home.code).toBe('BEA');
});

test('two recent teams with one code get different codes', () => {
  const teams = selectRecentTeam(EMPTY_TEAMS, 'home', { name: 'Hawks Red', code: 'HAW' });

  expect(selectRecentTeam(teams, 'away', { name: 'Hawks Blue', code: 'HAW' }).away.code).toBe('HAWB');
});
