import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/styles/layout';

interface LabelledFieldProps {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function LabelledField({ label, children, style }: LabelledFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
