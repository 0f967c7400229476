import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { useDeferredGameState } from '@/contexts/GameContext';
import { findPlayEvent } from '@/domain/events';
import { findStoppage } from '@/domain/penalty-box/getPenaltyBox';
import { getFullSkaterCount } from '@/domain/penalty-box/skaters';
import { formatSkaters } from '@/domain/text/format';
import type { CoincidentalChoice } from '@/domain/types';

import { LabelledField } from '../parts/LabelledField';

interface CoincidentalFieldProps {
  eventId: string;
  value: CoincidentalChoice;
  onChange: (choice: CoincidentalChoice) => void;
}

/** Renders nothing unless the other team has a matching penalty at the same time. */
export function CoincidentalField({ eventId, value, onChange }: CoincidentalFieldProps): ReactElement | null {
  const state = useDeferredGameState();
  const stoppage = findStoppage(state, eventId);
  const event = findPlayEvent(state, eventId);
  if (!stoppage || !event) return null;

  const options: SegmentOption<CoincidentalChoice>[] = [
    { value: 'separate', label: 'Separate' },
    { value: 'substitute', label: 'Substitute' },
  ];
  if (stoppage.allowsFourOnFour) {
    const skaterCount = getFullSkaterCount(state.game, event.period) - 1;
    options.push({
      value: 'four_on_four',
      label: `Play ${formatSkaters({ home: skaterCount, away: skaterCount })}`,
    });
  }
  return (
    <LabelledField label="Coincidental penalties">
      <SegmentedControl
        accessibilityLabel="Coincidental penalties"
        options={options}
        value={value}
        onChange={onChange}
      />
    </LabelledField>
  );
}
