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
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { colors } from '@/styles/colors';
import { sizes, spacing } from '@/styles/layout';

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /**
   * Fixed below the content and above the keyboard; in landscape, where height is scarce, beside `header`.
   * Requires a navigator ancestor.
   */
  mainButton?: ReactNode;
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
  mainButton,
  isScrollable = false,
  isFullWidth = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const safeAreaPadding = getScreenPadding(useSafeAreaInsets());
  const isLandscape = useIsLandscape();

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
        {header && (
          <View style={styles.header}>
            <View style={styles.headerContent}>{header}</View>
            {mainButton && isLandscape && <View style={styles.headerButton}>{mainButton}</View>}
          </View>
        )}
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
        {mainButton && !isLandscape && <ScreenFooter>{mainButton}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '38%' },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: sizes.maxContentWidth },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.md,
  },
  headerContent: { flex: 1 },
  headerButton: { minWidth: 160 },
  fixedContent: { flex: 1, paddingHorizontal: spacing.screenEdge },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.md,
  },
});
