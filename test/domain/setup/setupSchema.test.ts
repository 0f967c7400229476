import { DEFAULT_SETTINGS } from '@/domain/setup/settings';
import { setupSchema } from '@/domain/setup/setupSchema';

function parseSetup({ homeName = 'Hawks', awayName = 'Wolves', homeCode = 'HAW', periodMin = 20 }) {
  return setupSchema.safeParse({
    teams: {
      home: { name: homeName, code: homeCode, codeSource: 'typed' },
      away: { name: awayName, code: 'WOL', codeSource: 'typed' },
    },
    format: { ...DEFAULT_SETTINGS, defaultPeriodMin: periodMin },
  });
}

function getMessages(input: Parameters<typeof parseSetup>[0]) {
  return parseSetup(input).error?.issues.map((issue) => issue.message) ?? [];
}

test.each([
  ['  Hawks ', 'Hawks'],
  ['Ice\r\n\tBears\n', 'Ice Bears'],
  ['\u200BHawks\u202E', 'Hawks'],
  ['E\u0301lan', 'Élan'],
  ['Hawks 👨‍👩‍👧', 'Hawks 👨‍👩‍👧'],
])('the name %j is stored as %j', (homeName, expectedName) => {
  expect(parseSetup({ homeName }).data?.homeName).toBe(expectedName);
});

test.each(['', ' \t\n', '\u200B', '\u200D \uFE0F', '\u3164', '\u2800'])(
  'the name %j counts as missing',
  (homeName) => {
    expect(getMessages({ homeName })).toEqual(['Enter a team name.']);
  },
);

test.each(['a', '🏒', '👍🏽', '🇨🇦', '👨‍👩‍👧', 'e\u0301'])('a name of 24 × %s is accepted', (character) => {
  expect(getMessages({ homeName: character.repeat(24) })).toEqual([]);
});

test.each(['a', '🇨🇦'])('a name of 25 × %s is too long', (character) => {
  expect(getMessages({ homeName: character.repeat(25) })).toEqual(['Use 24 characters or fewer.']);
});

test.each([
  ['Hawks', ' hAWKS '],
  ['Ice Bears', 'Ice   Bears'],
  ['Élan', 'E\u0301lan'],
  ['Füße', 'FÜSSE'],
  ['Hawks', 'Haw\u200Dks'],
])('%j and %j are the same name', (homeName, awayName) => {
  expect(getMessages({ homeName, awayName })).toEqual(['Team names must differ.']);
});

test('a code is trimmed and stored in uppercase', () => {
  expect(parseSetup({ homeCode: ' éla ' }).data?.homeCode).toBe('ÉLA');
});

test.each(['', 'HAWKS', 'H1', 'H W', '🏒'])('the code %j is refused', (homeCode) => {
  expect(getMessages({ homeCode })).toEqual(['Use 1 to 4 letters for the code.']);
});

test('an empty period field does not hide a name error', () => {
  expect(getMessages({ awayName: 'Hawks', periodMin: NaN })).toEqual([
    'Team names must differ.',
    'Enter whole minutes from 1 to 30.',
  ]);
});
