import { applyFormatChanges } from '@/domain/setup/applyFormatChanges';
import { parseInteger, parseLengthSec } from '@/domain/setup/parseInput';
import { applyPreset, findPreset, PRESET_NAMES } from '@/domain/setup/presets';
import { createGameFormat, DEFAULT_SETTINGS } from '@/domain/setup/settings';
import { getFormatErrors } from '@/domain/setup/settingsSchema';

describe('validation', () => {
  test.each([
    ['defaultPeriodMin', 0, 'Enter whole minutes from 1 to 30.'],
    ['defaultPeriodMin', 31, 'Enter whole minutes from 1 to 30.'],
    ['defaultIntermissionMin', NaN, 'Enter whole minutes from 0 to 20.'],
    ['defaultOtMin', 21, 'Enter whole minutes from 1 to 20.'],
    ['defaultSkaters', 6, 'Choose 5, 4 or 3 skaters.'],
    ['minorLengthSec', 100, 'Enter 1:00 to 4:00, in steps of 30 seconds.'],
    ['majorLengthSec', 510, 'Enter 3:00 to 8:00, in steps of 30 seconds.'],
    ['misconductLengthSec', 270, 'Enter 5:00 to 12:00, in steps of 30 seconds.'],
    ['otIntermissionMin', 21, 'Enter whole minutes from 0 to 20.'],
  ])('%s = %d is refused with its range', (name, value, expectedMessage) => {
    expect(getFormatErrors({ ...DEFAULT_SETTINGS, [name]: value })).toEqual({ [name]: expectedMessage });
  });

  test('a minor must be shorter than the major', () => {
    expect(getFormatErrors({ ...DEFAULT_SETTINGS, minorLengthSec: 180, majorLengthSec: 180 })).toEqual({
      minorLengthSec: 'A minor must be shorter than a major (3:00).',
      majorLengthSec: 'A major must be longer than a minor (3:00).',
    });
  });

  test('overtime cannot have more skaters than regulation', () => {
    expect(getFormatErrors({ ...DEFAULT_SETTINGS, defaultSkaters: 3, otSkaterCount: 4 })).toEqual({
      otSkaterCount: "Overtime can't have more than 3 skaters per side.",
    });
  });
});

describe('parsing', () => {
  test.each([
    ['1:30', 90],
    ['130', 90],
    ['1.30', 90],
    ['2', 120],
    ['1000', 600],
    ['1:75', NaN],
    ['', NaN],
  ])('the penalty length %j is %d s', (text, expectedSec) => {
    expect(parseLengthSec(text)).toBe(expectedSec);
  });

  test.each(['', '1.5', '-1', '1e1'])('%j is not an integer', (text) => {
    expect(parseInteger(text)).toBeNaN();
  });
});

describe('presets', () => {
  test.each(PRESET_NAMES)('%s is recognized after any other preset', (presetName) => {
    for (const previousName of PRESET_NAMES) {
      expect(findPreset(applyPreset(applyPreset(DEFAULT_SETTINGS, previousName), presetName))).toBe(
        presetName,
      );
    }
  });

  test('Pro plays 5 minutes of 3 on 3 after a 1-minute intermission', () => {
    expect(createGameFormat(applyPreset({ ...DEFAULT_SETTINGS, defaultOtMin: 10 }, 'Pro'))).toMatchObject({
      tieBreak: 'ot_then_shootout',
      otLengthSec: 300,
      otSkaterCount: 3,
      otIntermissionSec: 60,
    });
  });

  test('a changed penalty length matches no preset', () => {
    expect(findPreset({ ...DEFAULT_SETTINGS, minorLengthSec: 90 })).toBeNull();
  });

  test('Playoff overtime follows the period length above 20 minutes', () => {
    const values = applyFormatChanges(applyPreset(DEFAULT_SETTINGS, 'Playoff'), { defaultPeriodMin: 25 });

    expect([values.defaultOtMin, getFormatErrors(values)]).toEqual([25, {}]);
  });

  test('leaving Playoff restores the 5-minute overtime', () => {
    expect(applyPreset(applyPreset(DEFAULT_SETTINGS, 'Playoff'), 'Standard').defaultOtMin).toBe(5);
  });
});

describe('dependent values', () => {
  test('fewer skaters per side also limit overtime', () => {
    const values = applyFormatChanges({ ...DEFAULT_SETTINGS, otSkaterCount: 4 }, { defaultSkaters: 3 });

    expect(createGameFormat(values).otSkaterCount).toBe(3);
  });

  test('a tie-break without overtime clears the overtime options', () => {
    const values = applyFormatChanges(applyPreset(DEFAULT_SETTINGS, 'Pro'), { tieBreak: 'shootout' });

    expect(values).toMatchObject({ otSkaterCount: null, otIntermissionMin: null });
  });

  test('a tie-break without overtime resets an invalid overtime length', () => {
    expect(
      applyFormatChanges({ ...DEFAULT_SETTINGS, defaultOtMin: 99 }, { tieBreak: 'none' }).defaultOtMin,
    ).toBe(5);
  });
});
