import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import type { OpeningPressProps } from '@/hooks/usePressPreparation';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  action: OpeningPressProps & { label: string; icon?: IconName };
}

export function EmptyState({ title, message, icon = 'puck', action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={36} color="textSecondary" />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      <Button {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { maxWidth: 300, gap: spacing.sm },
  message: { lineHeight: 23 },
  action: { minWidth: 200 },
});
