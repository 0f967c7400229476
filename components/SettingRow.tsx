import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { sizes, spacing } from '@/styles/layout';
import { MAX_FONT_SCALES } from '@/styles/typography';

/** The width of the longest word of a label, at the default text size. */
const MIN_LABEL_WIDTH = 96;

interface SettingRowProps {
  label: string;
  hint?: string;
  error?: string;
  /** The control. It wraps below the label when the row is too narrow for both. */
  children: ReactNode;
}

export function SettingRow({ label, hint, error, children }: SettingRowProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.bodyStrong);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong">{label}</AppText>
          {hint !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {hint}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
  },
  labels: { flexGrow: 1 },
});
