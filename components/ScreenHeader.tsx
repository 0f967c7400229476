import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { sizes, spacing } from '@/styles/layout';

interface ScreenHeaderProps {
  title: string;
  /** Adds the "Back" button. */
  onBack?: () => void;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, onBack, left, right }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />}
      {left}
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
