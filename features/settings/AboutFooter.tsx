import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { spacing } from '@/styles/layout';

export function AboutFooter(): ReactElement {
  return (
    <View style={styles.footer}>
      <Logo size={40} />
      <AppText variant="bodyStrong">Stoptime {Constants.expoConfig?.version}</AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        Saved on this phone. Nothing is collected.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
});
