import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { comparePeriodTimes } from '@/domain/clock';
import { getPenalty, isPlayEvent, type PlayEvent } from '@/domain/events';
import { getInfraction } from '@/domain/infractions';
import { describeTeamPlayer } from '@/domain/text/describeSummary';
import { sizes, spacing } from '@/styles/layout';

import { EventRow } from './EventRow';
import { PagedList } from './PagedList';
import { SummarySection } from './SummarySection';
import type { EventSectionProps } from './types';

interface EntryGroupProps extends EventSectionProps {
  title: string;
  events: readonly PlayEvent[];
}

/** Renders no rows until it is expanded. */
function EntryGroup({ title, events, state, eventEditor }: EntryGroupProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function renderEntry(event: PlayEvent): ReactElement {
    const penalty = event.type === 'penalty' ? getPenalty(state, event.id) : null;
    const typeLabel = event.type === 'goal' ? 'Goal' : 'Shot';
    return (
      <EventRow
        key={event.id}
        event={event}
        title={describeTeamPlayer(state.game, event.team, penalty ? penalty.playerNumber : event.scorer)}
        detail={penalty ? getInfraction(penalty.infraction).label : typeLabel}
        spokenDetail={event.undone ? 'undone' : undefined}
        eventEditor={eventEditor}
      />
    );
  }

  return (
    <>
      <Touchable
        aria-label={`${title}, ${events.length}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <Badge label={String(events.length)} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <PagedList
          items={[...events].sort(comparePeriodTimes)}
          pluralLabel={title.toLowerCase()}
          renderItem={renderEntry}
        />
      )}
    </>
  );
}

/** The entries that the summary does not list, so that they too can be edited and restored. */
export function OtherEntries(props: EventSectionProps): ReactElement | null {
  const playEvents = props.state.events.filter(isPlayEvent);
  const shots = playEvents.filter((event) => event.type === 'shot' && !event.undone);
  const undoneEvents = playEvents.filter((event) => event.undone);
  if (shots.length === 0 && undoneEvents.length === 0) return null;

  return (
    <SummarySection title="Other entries">
      {shots.length > 0 && <EntryGroup {...props} title="Shots without a goal" events={shots} />}
      {shots.length > 0 && undoneEvents.length > 0 && <Divider />}
      {undoneEvents.length > 0 && <EntryGroup {...props} title="Undone entries" events={undoneEvents} />}
    </SummarySection>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.largeTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1 },
});
