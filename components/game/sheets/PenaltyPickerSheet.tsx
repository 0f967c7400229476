import { useReducer, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SmallClockButton } from '@/components/game/SmallClockButton';
import { NumberPad } from '@/components/NumberPad';
import { Sheet } from '@/components/Sheet';
import { useDeferredGameState } from '@/contexts/GameContext';
import type { Infraction } from '@/domain/infractions';
import { getTeamName } from '@/domain/teams';
import { formatPlayerNumber } from '@/domain/text/describeEvents';
import { applyPlayerKey, createPlayerNumberInput } from '@/domain/text/playerNumberInput';
import type { PenaltyType, Team } from '@/domain/types';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { spacing } from '@/styles/layout';

import { InfractionGrid } from './parts/InfractionGrid';
import { LengthChips } from './parts/LengthChips';
import { resolvePenaltyType } from './parts/penaltyLengths';

interface PenaltyPickerSheetProps {
  team: Team;
  onClose: () => void;
}

export function PenaltyPickerSheet({ team, onClose }: PenaltyPickerSheetProps): ReactElement {
  const { game } = useDeferredGameState();
  const submitAction = useSubmitAction();
  const isLandscape = useIsLandscape();
  const [player, pressKey] = useReducer(applyPlayerKey, [null], createPlayerNumberInput);
  const [selectedType, setSelectedType] = useState<PenaltyType | null>(null);
  const hasSubmitted = useRef(false);
  const playerNumber = player.numbers[0] ?? null;
  useAnnouncement(formatPlayerNumber(playerNumber));

  function toggleType(penaltyType: PenaltyType): void {
    setSelectedType((current) => (current === penaltyType ? null : penaltyType));
  }

  const addPenalty = useStableCallback((infraction: Infraction) => {
    // The second tap of a double tap can arrive before the sheet is hidden.
    if (hasSubmitted.current) return;
    hasSubmitted.current = true;
    const penaltyType = resolvePenaltyType(infraction, selectedType);
    submitAction({
      type: 'add_penalty',
      team,
      penalty: { playerNumber, infraction: infraction.code, penaltyType },
    });
    onClose();
  });

  return (
    <Sheet
      title="penalty"
      titlePrefix={{ text: getTeamName(game, team), team }}
      headerRight={<SmallClockButton />}
      isScrollable={false}
      onClose={onClose}
    >
      <View style={[styles.column, isLandscape && styles.landscapeBody]}>
        <View style={[styles.padColumn, isLandscape && styles.landscapePadColumn]}>
          <View style={[styles.player, isLandscape && styles.landscapePlayer]}>
            <AppText variant="label" color="textSecondary">
              Player (optional)
            </AppText>
            <AppText variant="number" color={playerNumber === null ? 'textSecondary' : team}>
              {formatPlayerNumber(playerNumber) || '–'}
            </AppText>
          </View>
          <NumberPad onKey={pressKey} layout={isLandscape ? 'compact' : 'wide'} />
        </View>
        <View style={[styles.column, isLandscape && styles.flexible]}>
          <LengthChips format={game} team={team} selectedType={selectedType} onSelect={toggleType} />
          <InfractionGrid format={game} selectedType={selectedType} onSelect={addPenalty} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, gap: spacing.sm },
  landscapeBody: { flexDirection: 'row', gap: spacing.lg },
  padColumn: { gap: spacing.sm },
  landscapePadColumn: { width: 208 },
  player: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  landscapePlayer: { height: 44 },
  flexible: { flex: 1 },
});
