import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { GameCard } from '@/components/game/GameCard';
import { Icon } from '@/components/Icon';
import { getSummaryPath } from '@/components/navigation';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import type { Game } from '@/domain/types';
import { usePlayHaptic } from '@/hooks/usePlayHaptic';
import type { ScreenLinkFactory } from '@/hooks/useScreenLinks';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

import { REVEALED_WIDTH, useSwipeToDelete } from './useSwipeToDelete';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const BUTTON_GAP = spacing.sm;

interface SwipeableGameCardProps {
  game: Game;
  /** True while the Delete button is showing. */
  isRevealed: boolean;
  onRevealedGameChange: (gameId: string | null) => void;
  createLink: ScreenLinkFactory;
}

export function SwipeableGameCard({
  game,
  isRevealed,
  onRevealedGameChange,
  createLink,
}: SwipeableGameCardProps): ReactElement {
  const { deleteGame } = useServices().deleter;
  const playHaptic = usePlayHaptic();
  const summaryLink = createLink(getSummaryPath(game.id));

  function handleDelete(): void {
    playHaptic('warning');
    onRevealedGameChange(null);
    void deleteGame(game.id);
  }

  const { gesture, offsetX, hasSwiped } = useSwipeToDelete({
    testId: `swipe-${game.id}`,
    isRevealed,
    onRevealedChange: (shouldReveal) => onRevealedGameChange(shouldReveal ? game.id : null),
    onDelete: handleDelete,
  });
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({ width: Math.max(0, -offsetX.get() - BUTTON_GAP) }));

  function handlePress(): void {
    if (hasSwiped.get()) return;
    onRevealedGameChange(null);
    if (!isRevealed) summaryLink.onPress();
  }

  return (
    <View style={styles.row}>
      <Animated.View aria-hidden={!isRevealed} style={[styles.action, actionStyle]}>
        <Touchable
          aria-label="Delete"
          tabIndex={isRevealed ? 0 : -1}
          hapticCue={null}
          onPress={handleDelete}
          style={styles.button}
        >
          <Icon name="trash-outline" size={22} color="textOnAccent" />
          <AppText variant="bodyStrong" color="textOnAccent" numberOfLines={1}>
            Delete
          </AppText>
        </Touchable>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={cardStyle}>
          <GameCard
            game={game}
            onPress={handlePress}
            onPrepare={isRevealed ? undefined : summaryLink.onPrepare}
            accessibilityActions={DELETE_ACTIONS}
            onAccessibilityAction={handleDelete}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
  button: {
    flex: 1,
    width: REVEALED_WIDTH - BUTTON_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
