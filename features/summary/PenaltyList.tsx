import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { getPenalty, isPlayEvent, type PlayEvent } from '@/domain/events';
import { getInfraction, PENALTY_TYPES } from '@/domain/infractions';
import { listGoalsAndPenalties } from '@/domain/penalty-box/getPenaltyBox';
import { describeTeamPlayer } from '@/domain/text/describeSummary';
import { formatPenaltyLength } from '@/domain/text/format';
import type { Penalty } from '@/domain/types';

import { EventRow } from './EventRow';
import { PagedList } from './PagedList';
import { SummarySection } from './SummarySection';
import type { EventSectionProps } from './types';

/** `Tripping`, `Boarding · Major`. The type is omitted for minors, and when it repeats the infraction. */
function describeInfraction({ infraction, penaltyType }: Penalty): string {
  const { label } = getInfraction(infraction);
  const typeLabel = PENALTY_TYPES[penaltyType].label;
  const isMinor = penaltyType === 'minor' || penaltyType === 'double_minor';
  return isMinor || typeLabel === label ? label : `${label} · ${typeLabel}`;
}

export function PenaltyList({ state, eventEditor }: EventSectionProps): ReactElement {
  const events = listGoalsAndPenalties(state)
    .map(({ event }) => event)
    .filter(isPlayEvent)
    .filter((event) => event.type === 'penalty');

  function renderPenalty(event: PlayEvent): ReactElement {
    const penalty = getPenalty(state, event.id);
    const length = formatPenaltyLength(penalty.durationSec);
    return (
      <EventRow
        key={event.id}
        event={event}
        title={describeTeamPlayer(state.game, event.team, penalty.playerNumber)}
        detail={describeInfraction(penalty)}
        badge={<Badge label={length} />}
        spokenDetail={length}
        eventEditor={eventEditor}
      />
    );
  }

  return (
    <SummarySection title="Penalties" emptyMessage={events.length === 0 ? 'No penalties' : undefined}>
      <PagedList items={events} pluralLabel="penalties" renderItem={renderPenalty} />
    </SummarySection>
  );
}
