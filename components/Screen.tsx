import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/Gradient';
import { ScreenFooter } from '@/components/ScreenFooter';
import { colors } from '@/styles/colors';
import { sizes, spacing } from '@/styles/layout';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. Requires a navigator ancestor. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** Removes the maximum content width. */
  isFullWidth?: boolean;
  /** Overrides the content's padding and gap, for example for a list that pads itself. */
  contentStyle?: StyleProp<ViewStyle>;
}

type ScreenPadding = Record<'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight', number>;

export function getScreenPadding(insets: EdgeInsets): ScreenPadding {
  return {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = false,
  isFullWidth = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const safeAreaPadding = getScreenPadding(useSafeAreaInsets());

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={styles.glow}>
        <Gradient name="glow" />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm}
        style={[styles.column, !isFullWidth && styles.limitedWidth]}
      >
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '38%' },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: sizes.maxContentWidth },
  header: { paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.md },
  fixedContent: { flex: 1, paddingHorizontal: spacing.screenEdge },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.md,
  },
});
