import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useGameState } from '@/contexts/GameContext';
import { setCoincidentalChoice } from '@/domain/commands/correctionCommands';
import { findStoppage, getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { formatSkaters } from '@/domain/text/format';
import type { CoincidentalChoice } from '@/domain/types';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

/** `targetId` is the event id of any penalty of the stoppage. */
export function CoincidentalBanner({ targetId }: { targetId: string }): ReactElement | null {
  const state = useGameState();
  const submitAction = useSubmitAction();
  const stoppage = findStoppage(state, targetId);
  if (!stoppage) return null;

  const submitChoice = (choice: CoincidentalChoice): void =>
    void submitAction({ type: 'set_coincidental_choice', targetId, choice });

  function renderChoice(choice: CoincidentalChoice, verb: string): ReactElement {
    const label = `${verb} ${formatSkaters(getPenaltyBox(setCoincidentalChoice(state, targetId, choice)).skaters)}`;
    return (
      <Touchable
        aria-label={label}
        onPress={() => submitChoice(choice)}
        style={[styles.button, styles.choice]}
      >
        <AppText
          variant="captionStrong"
          color="textOnAccent"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="alert" style={styles.banner}>
      <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.question}>
        Treat these penalties as coincidental?
      </AppText>
      <View style={styles.buttons}>
        {renderChoice('substitute', 'Substitute ·')}
        {stoppage.allowsFourOnFour && renderChoice('four_on_four', 'Play')}
        <Touchable
          aria-label="Not coincidental"
          onPress={() => submitChoice('separate')}
          style={styles.button}
        >
          <Icon name="close" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.stopped,
    backgroundColor: colors.surface,
  },
  question: { paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row', gap: 6 },
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  choice: { flex: 1, paddingHorizontal: spacing.xs, backgroundColor: colors.stopped },
});
