import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { SheetScrollView } from '@/components/Sheet';
import { markLeftToRight } from '@/domain/text/bidi';
import { MAX_FONT_SCALES } from '@/styles/typography';

const LINE_HEIGHT = 18;

interface SheetMessageProps {
  text: string;
  tone?: 'info' | 'warning' | 'error';
  /** Sets the height, so that the sheet does not resize while typing. Longer text scrolls. */
  lineCount: number;
}

export function SheetMessage({ text, tone = 'info', lineCount }: SheetMessageProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.caption);
  // Large text gets fewer lines, which leaves the fields their height.
  const height = Math.ceil(lineCount / fontScale) * LINE_HEIGHT * fontScale;
  return (
    <View style={[styles.container, { height }]}>
      <SheetScrollView
        indicatorStyle="white"
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {tone === 'error' ? (
          <FieldError message={text} />
        ) : (
          <AppText variant="caption" color={tone === 'warning' ? 'stopped' : 'textSecondary'} align="center">
            {markLeftToRight(text)}
          </AppText>
        )}
      </SheetScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
