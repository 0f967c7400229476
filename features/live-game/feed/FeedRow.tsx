import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { StrengthBadge } from '@/components/game/StrengthBadge';
import { Icon } from '@/components/Icon';
import { ROW_PRESS_DELAY_MS, Touchable } from '@/components/Touchable';
import { colors, teamColors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import { useLiveOverlays } from '../overlays/LiveOverlayContext';
import type { FeedRowContent } from './describeFeedItem';

export const FEED_ROW_HEIGHT = sizes.touchTarget;
/** The largest scale at which two lines fit in a row. */
const MAX_FONT_SCALE = 1.15;

export function FeedRow(content: FeedRowContent): ReactElement {
  const { icon, title, detail, timeLabel, team, strength, isUndone, editableEventId } = content;
  const overlays = useLiveOverlays();
  const label = [title, detail, timeLabel, isUndone && 'undone'].filter(Boolean).join(', ');
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

  const cells = (
    <>
      <View style={[styles.icon, { backgroundColor: team ? teamColors[team].tint : colors.surfaceRaised }]}>
        <Icon name={icon} size={16} color={team ?? 'textSecondary'} />
      </View>
      <View style={styles.text}>
        <AppText
          {...textProps}
          variant="bodyStrong"
          color={isUndone ? 'textSecondary' : 'text'}
          style={isUndone && styles.undone}
        >
          {title}
        </AppText>
        <AppText {...textProps} variant="caption" color="textSecondary" style={isUndone && styles.undone}>
          {detail}
        </AppText>
      </View>
      {isUndone ? <Badge label="Undone" /> : <StrengthBadge strength={strength} />}
      <AppText {...textProps} variant="caption" color="textSecondary">
        {timeLabel}
      </AppText>
    </>
  );

  return editableEventId ? (
    <Touchable
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      aria-label={label}
      {...overlays.createPressProps({ kind: 'event_editor', eventId: editableEventId })}
      style={styles.row}
    >
      {cells}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: FEED_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  icon: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  // In a narrow row, the detail wraps below the title.
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  undone: { textDecorationLine: 'line-through' },
});
