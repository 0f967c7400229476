import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { OpeningPressProps } from '@/hooks/usePressPreparation';
import { colors } from '@/styles/colors';
import { radii, sizes } from '@/styles/layout';

interface IconButtonProps extends OpeningPressProps {
  icon: IconName;
  accessibilityLabel: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      style={[styles.button, style]}
      pressedStyle={styles.pressed}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.borderStrong },
});
