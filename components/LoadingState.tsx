import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors } from '@/styles/colors';

/** A read that finishes within the delay shows no spinner. */
const DELAYED_FADE_IN = FadeIn.delay(250);

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <Animated.View entering={DELAYED_FADE_IN} style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.textSecondary} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
