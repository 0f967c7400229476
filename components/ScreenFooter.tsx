import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayActions } from '@/components/overlay/OverlayContext';
import { spacing } from '@/styles/layout';

/** Reports its height while its screen has focus, so that a toast sits above it. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { setFooterHeight } = useOverlayActions();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );

  return (
    <View style={styles.footer} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.screenEdge },
});
