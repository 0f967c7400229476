import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/styles/layout';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="dangerText" />
      <AppText role="alert" variant="caption" color="dangerText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
});
