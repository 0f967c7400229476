import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SmallClockButton } from '@/components/game/SmallClockButton';
import { KEY_GAP, NumberPad, WIDE_PAD_MIN_WIDTH } from '@/components/NumberPad';
import { Sheet, SheetScrollView, type SheetProps } from '@/components/Sheet';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useStableCallback } from '@/hooks/useStableCallback';
import { spacing } from '@/styles/layout';

export type SheetTitleProps = Pick<SheetProps, 'title' | 'titlePrefix' | 'subtitle'>;

interface PadSheetProps extends SheetTitleProps, Pick<SheetProps, 'onClose' | 'isCloseGuarded'> {
  /** The fields. They scroll; `actions`, `message`, the pad and the buttons stay in view. */
  children: ReactNode;
  /** Above the fields in portrait, and above the pad in landscape. */
  actions?: ReactNode;
  /** It can be a preview, so it follows a key after the frame that shows the key's digit. */
  message: ReactNode;
  /** In landscape, gives the fields their whole column by moving `message` to the pad's column. */
  isMessageAbovePad?: boolean;
  onKey: (key: string) => void;
  hasDecimalPoint?: boolean;
  submitLabel: string;
  onSubmit: () => void;
  cancelLabel?: string;
  /** Defaults to `onClose`. */
  onCancel?: () => void;
}

/** A sheet whose fields are typed on a number pad: below them in portrait, beside them in landscape. */
export function PadSheet({
  children,
  actions,
  message,
  isMessageAbovePad = false,
  onKey,
  hasDecimalPoint,
  submitLabel,
  onSubmit,
  cancelLabel = 'Cancel',
  onCancel,
  ...sheetProps
}: PadSheetProps): ReactElement {
  const isLandscape = useIsLandscape();
  const deferredMessage = useDeferredValue(message);
  // With stable handlers, a key re-renders neither the pad nor the buttons.
  const handleKey = useStableCallback(onKey);
  const handleSubmit = useStableCallback(onSubmit);
  const handleCancel = useStableCallback(onCancel ?? sheetProps.onClose);

  return (
    <Sheet {...sheetProps} isScrollable={false} hasCloseButton={false} headerRight={<SmallClockButton />}>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        {!isLandscape && actions}
        <View style={[styles.body, isLandscape && styles.flexible]}>
          <SheetScrollView
            indicatorStyle="white"
            persistentScrollbar
            alwaysBounceVertical={false}
            style={styles.fields}
            contentContainerStyle={styles.fieldList}
          >
            {children}
          </SheetScrollView>
          {!isMessageAbovePad && deferredMessage}
        </View>
        <View style={[styles.column, isLandscape && styles.landscapeControls]}>
          {isLandscape && actions}
          {isMessageAbovePad && deferredMessage}
          <NumberPad onKey={handleKey} hasDecimalPoint={hasDecimalPoint} />
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              tone="secondary"
              size="compact"
              onPress={handleCancel}
              style={styles.flexible}
            />
            <Button label={submitLabel} size="compact" onPress={handleSubmit} style={styles.flexible} />
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: spacing.sm },
  landscapeBody: { flexDirection: 'row', gap: spacing.lg },
  fields: { flexGrow: 0, flexShrink: 1 },
  fieldList: { gap: KEY_GAP },
  column: { gap: spacing.sm },
  landscapeControls: { width: '46%', minWidth: WIDE_PAD_MIN_WIDTH, justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
});
