import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Fills its parent behind a sheet or dialog. Screen readers use the overlay's own buttons instead. */
export function DismissArea({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
