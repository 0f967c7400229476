import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RinkIllustration } from '@/components/RinkIllustration';
import { spacing } from '@/styles/layout';

/** Keeps the rink and the text on one screen in a short window. */
const RINK_WIDTH_PER_WINDOW_HEIGHT = 0.45;

/** Home's body while there are no games. */
export function Welcome(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <RinkIllustration maxWidth={height * RINK_WIDTH_PER_WINDOW_HEIGHT} />
      <View style={styles.text}>
        <AppText role="heading" variant="display" align="center">
          Ready for puck drop
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          Clock, goals, shots and penalties on one screen. No signal needed.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  text: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: 270, lineHeight: 23 },
});
