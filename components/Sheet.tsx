import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Overlay } from '@/components/overlay/Overlay';
import { SheetFrame } from '@/components/SheetFrame';
import { isolateText, markLeftToRight } from '@/domain/text/bidi';
import type { Team } from '@/domain/types';
import { useStableCallback } from '@/hooks/useStableCallback';
import { spacing } from '@/styles/layout';

/** A longer title is set smaller, because it may need two lines. */
const MAX_TITLE_LENGTHS = { withCloseButton: 16, withoutCloseButton: 22 };
const NO_BREAK_SPACE = '\u00a0';

export interface SheetProps {
  /** The parent must close the sheet in response, unless `isCloseGuarded` is true. */
  onClose: () => void;
  /** When true, a drag calls `onClose` and leaves the sheet open. */
  isCloseGuarded?: boolean;
  hasCloseButton?: boolean;
  title: string;
  /** A team name that precedes `title` in the team's colour. `title` then wraps as one word. */
  titlePrefix?: { text: string; team: Team };
  subtitle?: string;
  headerRight?: ReactNode;
  /** Fixed below the body, laid out as a row. */
  footer?: ReactNode;
  /** When false the body only shrinks, and `children` scroll their own part in `SheetScrollView`. */
  isScrollable?: boolean;
  /** Keeps the sheet above the system keyboard. */
  hasTextInput?: boolean;
  children: ReactNode;
}

/** A scroll view that hands a downward drag at its top to the enclosing sheet. */
export const SheetScrollView = ScrollView;

/** A bottom sheet that is open while mounted, unless an `OverlayOutlet` above it hides it. */
export function Sheet({
  onClose,
  isCloseGuarded = false,
  hasCloseButton = true,
  title,
  titlePrefix,
  subtitle,
  headerRight,
  footer,
  isScrollable = true,
  hasTextInput = false,
  children,
}: SheetProps): ReactElement {
  const fullTitle = titlePrefix ? `${titlePrefix.text} ${title}` : title;
  const maxTitleLength = MAX_TITLE_LENGTHS[hasCloseButton ? 'withCloseButton' : 'withoutCloseButton'];
  const titleStyle = fullTitle.length > maxTitleLength && styles.longTitle;
  const closeSheet = useStableCallback(onClose);
  const sheetOptions = { onClose: closeSheet, isCloseGuarded, hasTextInput };
  return (
    <Overlay onDismiss={closeSheet} sheetOptions={sheetOptions}>
      <SheetFrame accessibilityLabel={fullTitle} onClose={closeSheet}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={titleStyle}>
              {titlePrefix && (
                <AppText variant="heading" color={titlePrefix.team} style={titleStyle}>
                  {`${markLeftToRight(isolateText(titlePrefix.text))} `}
                </AppText>
              )}
              {titlePrefix ? title.replaceAll(' ', NO_BREAK_SPACE) : title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          {headerRight}
          {hasCloseButton && <IconButton icon="close" accessibilityLabel="Close" onPress={closeSheet} />}
        </View>
        {isScrollable ? (
          <SheetScrollView
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </SheetScrollView>
        ) : (
          <View style={[styles.body, styles.content]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenEdge,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  longTitle: { fontSize: 20 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screenEdge },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screenEdge,
  },
});
