import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { OverlayController } from '@/components/overlay/OverlayController';
import { ROW_PRESS_DELAY_MS, Touchable } from '@/components/Touchable';
import type { PlayEvent } from '@/domain/events';
import { formatPeriodTime } from '@/domain/text/format';
import { colors, teamColors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

export const MARKER_COLUMN_WIDTH = 44;

const EVENT_ICONS: Record<PlayEvent['type'], IconName> = {
  goal: 'goal-light',
  shot: 'puck',
  penalty: 'whistle',
};

interface EventRowProps {
  event: PlayEvent;
  title: string;
  detail: string;
  /** Replaces the icon of the event's type. */
  marker?: ReactNode;
  /** Shown above the time. */
  badge?: ReactNode;
  /** What `marker` and `badge` show, for a screen reader. */
  spokenDetail?: string;
  eventEditor: OverlayController<string>;
}

/** A goal, shot or penalty that opens its editor. */
export function EventRow(props: EventRowProps): ReactElement {
  const { event, title, detail, marker, badge, spokenDetail, eventEditor } = props;
  const time = formatPeriodTime(event);
  return (
    <Touchable
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      aria-label={[title, detail, time, spokenDetail].filter(Boolean).join(', ')}
      accessibilityHint={`Edits this ${event.type}`}
      {...eventEditor.createPressProps(event.id)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <View style={styles.markerColumn}>
        {marker ?? (
          <View style={[styles.iconCircle, { backgroundColor: teamColors[event.team].tint }]}>
            <Icon name={EVENT_ICONS[event.type]} size={18} color={event.team} />
          </View>
        )}
      </View>
      <View style={styles.description}>
        <AppText variant="bodyStrong" style={event.undone && styles.undone}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <View style={styles.time}>
        {badge}
        <AppText variant="caption" color="textSecondary">
          {time}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  markerColumn: {
    width: MARKER_COLUMN_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconCircle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  description: { flex: 1, paddingVertical: 10 },
  undone: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  time: { alignItems: 'flex-end', gap: 2 },
});
