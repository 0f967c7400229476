import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEY_GAP } from '@/components/NumberPad';
import { getPeriodLengthMs } from '@/domain/clock';
import { shiftClockInput, type ClockInput } from '@/domain/text/clockInput';
import { formatCountdown, formatPeriodName } from '@/domain/text/format';
import { formatClockKeys } from '@/domain/text/parseClockTime';
import type { GameFormat } from '@/domain/types';

import { LabelledField } from '../parts/LabelledField';
import { PadField } from '../parts/PadField';
import { StepButton } from '../parts/StepButton';
import type { EventDraft } from './eventDraft';

interface TimeFieldProps extends Pick<EventDraft, 'clock' | 'period' | 'team'> {
  game: GameFormat;
  isActive: boolean;
  onChange: (clock: ClockInput) => void;
}

export function TimeField({ game, clock, period, team, isActive, onChange }: TimeFieldProps): ReactElement {
  const range = { minimumMs: 0, maximumMs: getPeriodLengthMs(game, period) };

  function renderStepButton(stepSec: number, direction: 'earlier' | 'later'): ReactElement {
    // The clock counts down, so an earlier event has more time left.
    const deltaMs = (direction === 'earlier' ? stepSec : -stepSec) * 1000;
    return (
      <StepButton
        label={`${stepSec} s`}
        caption={direction}
        accessibilityLabel={`${stepSec} s ${direction}`}
        onPress={() => onChange(shiftClockInput(clock, deltaMs, range, formatCountdown))}
      />
    );
  }

  return (
    <LabelledField label={`Time left in ${formatPeriodName(period)}`}>
      <View style={styles.row}>
        {renderStepButton(5, 'earlier')}
        {renderStepButton(1, 'earlier')}
        <PadField
          accessibilityLabel="Time"
          text={formatClockKeys(clock.keys)}
          isActive={isActive}
          activeColor={team}
          onPress={() => onChange({ ...clock, isAppending: false })}
          style={styles.field}
        />
        {renderStepButton(1, 'later')}
        {renderStepButton(5, 'later')}
      </View>
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  field: { flex: 1 },
});
