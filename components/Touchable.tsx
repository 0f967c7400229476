import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { LongPressArea } from '@/components/LongPressArea';
import { usePlayHaptic } from '@/hooks/usePlayHaptic';
import type { HapticCue } from '@/services/types';
import { opacities } from '@/styles/layout';

type LongPressProps =
  | { onLongPress?: undefined; longPressLabel?: string }
  | {
      /** Also fires while `disabled` is true. */
      onLongPress: (() => void) | undefined;
      /** Names the `longpress` accessibility action. */
      longPressLabel: string;
    };

type TouchableProps = Omit<PressableProps, 'children' | 'style' | 'onPress' | 'onLongPress'> &
  LongPressProps & {
    children: ReactNode;
    onPress?: () => void;
    /** The cue of a tap; null plays none. */
    hapticCue?: HapticCue | null;
    style?: StyleProp<ViewStyle>;
    /** Replaces the default dimming while pressed. */
    pressedStyle?: StyleProp<ViewStyle>;
  };

export function Touchable({
  children,
  onPress,
  onLongPress,
  longPressLabel,
  hapticCue = 'tap',
  role = 'button',
  disabled,
  style,
  pressedStyle = styles.pressed,
  accessibilityActions = [],
  onAccessibilityAction,
  ...pressableProps
}: TouchableProps): ReactElement {
  const playHaptic = usePlayHaptic();
  const hasLongPressFired = useRef(false);

  function resetLongPress(): void {
    hasLongPressFired.current = false;
  }

  function handlePress(): void {
    if (hasLongPressFired.current) {
      hasLongPressFired.current = false;
      return;
    }
    if (hapticCue !== null) playHaptic(hapticCue);
    onPress?.();
  }

  function handleLongPress(): void {
    hasLongPressFired.current = true;
    playHaptic('warning');
    onLongPress?.();
  }

  // Without this, the release can activate whatever the long press opened under the finger.
  function handleTouchEnd(event: GestureResponderEvent): void {
    if (hasLongPressFired.current && event.cancelable) event.preventDefault();
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    if (event.nativeEvent.actionName === 'longpress') onLongPress?.();
    else onAccessibilityAction?.(event);
  }

  const longPressActions = onLongPress ? [{ name: 'longpress', label: longPressLabel }] : [];

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      accessibilityActions={[...longPressActions, ...accessibilityActions]}
      onAccessibilityAction={handleAccessibilityAction}
      onTouchStart={resetLongPress}
      onPressIn={resetLongPress}
      onPress={handlePress}
      onTouchEnd={handleTouchEnd}
      style={({ pressed }) => [styles.base, style, pressed && pressedStyle, disabled && styles.disabled]}
    >
      {children}
      {onLongPress && <LongPressArea onLongPress={handleLongPress} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: { userSelect: 'none' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
