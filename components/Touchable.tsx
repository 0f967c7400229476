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
import { usePressPreparation, type PressPreparation } from '@/hooks/usePressPreparation';
import type { HapticCue } from '@/services/types';
import { opacities } from '@/styles/layout';

/** `unstable_pressDelay` for a row of a list. A scroll that starts within it cancels the press unseen. */
export const ROW_PRESS_DELAY_MS = 50;

type LongPressProps =
  | { onLongPress?: undefined; longPressLabel?: string }
  | {
      /** Also fires while `disabled` is true. */
      onLongPress: (() => void) | undefined;
      /** Names the `longpress` accessibility action. */
      longPressLabel: string;
    };

type TouchableProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut' | 'onLongPress'
> &
  LongPressProps & {
    children: ReactNode;
    onPress?: () => void;
    onPrepare?: PressPreparation;
    /** The cue of a tap; null plays none. */
    hapticCue?: HapticCue | null;
    style?: StyleProp<ViewStyle>;
    /** Replaces the default dimming while pressed. */
    pressedStyle?: StyleProp<ViewStyle>;
  };

export function Touchable({
  children,
  onPress,
  onPrepare,
  onLongPress,
  longPressLabel,
  hapticCue = 'tap',
  role = 'button',
  disabled,
  style,
  pressedStyle = styles.pressed,
  accessibilityActions,
  onAccessibilityAction,
  ...pressableProps
}: TouchableProps): ReactElement {
  const playHaptic = usePlayHaptic();
  const { startPreparation, endPreparation } = usePressPreparation(onPrepare);
  const hasLongPressFired = useRef(false);

  function resetLongPress(): void {
    hasLongPressFired.current = false;
  }

  function handlePressIn(): void {
    resetLongPress();
    startPreparation();
  }

  function handlePress(): void {
    endPreparation();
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
      accessibilityActions={[...longPressActions, ...(accessibilityActions ?? [])]}
      onAccessibilityAction={handleAccessibilityAction}
      onTouchStart={resetLongPress}
      onPressIn={handlePressIn}
      onPressOut={endPreparation}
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
