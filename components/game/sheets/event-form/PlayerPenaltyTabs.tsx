import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { KEY_GAP } from '@/components/NumberPad';
import { useDeferredGameState } from '@/contexts/GameContext';
import type { PlayEvent } from '@/domain/events';
import { getInfraction } from '@/domain/infractions';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { formatPenaltyLength } from '@/domain/text/format';

interface PlayerPenaltyTabsProps {
  event: PlayEvent;
  onSelect: (eventId: string) => void;
}

/** Switches between the penalties that one player has in the box. Renders nothing for a single penalty. */
export function PlayerPenaltyTabs({ event, onSelect }: PlayerPenaltyTabsProps): ReactElement | null {
  const penalties = getPenaltyBox(useDeferredGameState())
    .entries[event.team].map(({ penalty, followingPenalties }) => [penalty, ...followingPenalties])
    .find((candidates) => candidates.some(({ eventId }) => eventId === event.id));
  if (!penalties || penalties.length < 2) return null;

  return (
    <View role="radiogroup" aria-label="This player's penalties" style={styles.row}>
      {penalties.map(({ eventId, infraction, durationSec }) => (
        <Chip
          key={eventId}
          label={`${getInfraction(infraction).label} · ${formatPenaltyLength(durationSec)}`}
          isSelected={eventId === event.id}
          onPress={() => {
            if (eventId !== event.id) onSelect(eventId);
          }}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  chip: { flexGrow: 1, flexBasis: '30%' },
});
