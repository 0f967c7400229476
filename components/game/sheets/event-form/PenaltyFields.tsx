import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SmallClockButton } from '@/components/game/SmallClockButton';
import { Icon } from '@/components/Icon';
import { useOverlayController } from '@/components/overlay/OverlayController';
import { OverlayOutlet } from '@/components/overlay/OverlayOutlet';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { getDefaultPenaltyType, type Infraction } from '@/domain/infractions';
import { selectPlayerField } from '@/domain/text/playerNumberInput';
import type { GameFormat, PenaltyType, Team } from '@/domain/types';
import { useStableCallback } from '@/hooks/useStableCallback';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import { InfractionGrid } from '../parts/InfractionGrid';
import { LabelledField } from '../parts/LabelledField';
import { LengthChips } from '../parts/LengthChips';
import { PadField } from '../parts/PadField';
import { getPenaltyDetails, type PenaltyDraft } from './eventDraft';

interface PenaltyFieldsProps {
  draft: PenaltyDraft;
  format: GameFormat;
  team: Team;
  /** False while the number pad edits a field outside this component. */
  isActive: boolean;
  onChange: (draft: PenaltyDraft) => void;
}

export function PenaltyFields({ draft, format, team, isActive, onChange }: PenaltyFieldsProps): ReactElement {
  const overlays = useOverlayController<'infractions'>();
  const { playerNumber, penaltyType } = getPenaltyDetails(draft);

  const selectType = useStableCallback((selectedType: PenaltyType) => onChange({ ...draft, selectedType }));
  const selectInfraction = useStableCallback((infraction: Infraction) => {
    onChange({ ...draft, infraction });
    overlays.closeOverlay();
  });

  return (
    <>
      <View style={styles.row}>
        <LabelledField label="Player" style={styles.player}>
          <PadField
            accessibilityLabel="Player"
            text={String(playerNumber ?? '')}
            isActive={isActive}
            activeColor={team}
            onPress={() => onChange({ ...draft, player: selectPlayerField(draft.player, 0) })}
          />
        </LabelledField>
        <LabelledField label="Infraction" style={styles.flexible}>
          <Touchable
            aria-label={`Infraction, ${draft.infraction.label}`}
            {...overlays.createPressProps('infractions')}
            style={styles.infraction}
          >
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.flexible}>
              {draft.infraction.label}
            </AppText>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
        </LabelledField>
      </View>
      <LengthChips
        format={format}
        team={team}
        selectedType={penaltyType}
        disabled={getDefaultPenaltyType(draft.infraction) === 'game_misconduct'}
        onSelect={selectType}
      />
      <OverlayOutlet
        controller={overlays}
        renderOverlay={(_, onClose) => (
          <Sheet title="Infraction" headerRight={<SmallClockButton />} isScrollable={false} onClose={onClose}>
            <InfractionGrid format={format} selectedType={draft.selectedType} onSelect={selectInfraction} />
          </Sheet>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  player: { width: 104 },
  flexible: { flex: 1 },
  infraction: {
    minHeight: sizes.largeTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
