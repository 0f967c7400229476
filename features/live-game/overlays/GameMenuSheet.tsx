import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ActionConfirmation } from '@/components/game/ConfirmActionDialog';
import { SmallClockButton } from '@/components/game/SmallClockButton';
import { Icon } from '@/components/Icon';
import { navigateHome } from '@/components/navigation';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useDeferredGameState } from '@/contexts/GameContext';
import { hasClock } from '@/domain/clock';
import { formatPeriodName } from '@/domain/text/format';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { OpeningPressProps } from '@/hooks/usePressPreparation';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

import { usePhaseActions, type MenuAction } from '../usePhaseActions';
import { useLiveOverlays } from './LiveOverlayContext';

const END_GAME_CONFIRMATION: ActionConfirmation = {
  title: 'End the game?',
  message: 'You can reopen it from its summary.',
  confirmLabel: 'End game',
  tone: 'danger',
  action: { type: 'end_game' },
};

function createEndPeriodConfirmation(period: number): ActionConfirmation {
  return {
    title: `End ${formatPeriodName(period)}?`,
    message: 'The time left is not played, and penalties do not serve it.',
    confirmLabel: 'End period',
    action: { type: 'end_period', period },
  };
}

export function GameMenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { game } = useDeferredGameState();
  const isLandscape = useIsLandscape();
  const overlays = useLiveOverlays();
  const phaseActions = usePhaseActions();
  const createConfirmationProps = (confirmation: ActionConfirmation): OpeningPressProps =>
    overlays.createPressProps({ kind: 'confirmation', confirmation });

  function exitToHome(): void {
    onClose();
    navigateHome();
  }

  const actions: (MenuAction | false)[] = [
    hasClock(game) && {
      label: 'Edit clock',
      icon: 'timer-outline',
      ...overlays.createPressProps({ kind: 'edit_clock' }),
    },
    {
      label: 'Add missed event',
      icon: 'add-circle-outline',
      ...overlays.createPressProps({ kind: 'missed_event' }),
    },
    ...phaseActions,
    game.status === 'live' && {
      label: 'End period',
      icon: 'flag-outline',
      ...createConfirmationProps(createEndPeriodConfirmation(game.currentPeriod)),
    },
    {
      label: 'End game',
      icon: 'stop-circle-outline',
      ...createConfirmationProps(END_GAME_CONFIRMATION),
    },
    { label: 'Exit to Home', icon: 'home-outline', onPress: exitToHome },
  ];

  return (
    <Sheet title="Game menu" headerRight={<SmallClockButton />} onClose={onClose}>
      <View style={styles.list}>
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, ...pressProps }) => (
            <Touchable
              key={label}
              aria-label={label}
              {...pressProps}
              style={[styles.row, isLandscape && styles.halfRow]}
            >
              <Icon name={icon} size={22} color="link" />
              <AppText variant="button" style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  row: {
    width: '100%',
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  halfRow: { width: '49.4%' },
  label: { flex: 1 },
});
