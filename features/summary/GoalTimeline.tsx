import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { StrengthBadge } from '@/components/game/StrengthBadge';
import { TeamCrest } from '@/components/game/TeamCrest';
import type { PlayEvent } from '@/domain/events';
import { getGoalTimeline, type TimelineGoal } from '@/domain/goalTimeline';
import { STRENGTH_NAMES } from '@/domain/text/describeEvents';
import { describeAssists, describeTeamPlayer, listGoalFlags } from '@/domain/text/describeSummary';
import { formatScore } from '@/domain/text/format';
import { colors } from '@/styles/colors';

import { EventRow, MARKER_COLUMN_WIDTH } from './EventRow';
import { PagedList } from './PagedList';
import { SummarySection } from './SummarySection';
import type { EventSectionProps } from './types';

function describeGoalDetails(goal: PlayEvent): string {
  const assists = describeAssists(goal) || (goal.scorer === null ? 'No scorer entered' : 'Unassisted');
  return [assists, ...listGoalFlags(goal)].join(' · ');
}

export function GoalTimeline({ state, eventEditor }: EventSectionProps): ReactElement {
  const timeline = getGoalTimeline(state);

  function renderGoal({ goal, score }: TimelineGoal, index: number): ReactElement {
    const strength = goal.strength ?? 'even';
    return (
      <EventRow
        key={goal.id}
        event={goal}
        title={describeTeamPlayer(state.game, goal.team, goal.scorer)}
        detail={describeGoalDetails(goal)}
        spokenDetail={`${STRENGTH_NAMES[strength]}, ${formatScore(score)}`}
        marker={
          <>
            <View style={[styles.rail, index === 0 && styles.hiddenRail]} />
            <TeamCrest team={goal.team} code={formatScore(score)} size={MARKER_COLUMN_WIDTH} />
            <View style={[styles.rail, index === timeline.length - 1 && styles.hiddenRail]} />
          </>
        }
        badge={strength === 'even' ? <Badge label="Even" /> : <StrengthBadge strength={strength} />}
        eventEditor={eventEditor}
      />
    );
  }

  return (
    <SummarySection title="Goals" emptyMessage={timeline.length === 0 ? 'No goals' : undefined}>
      <PagedList items={timeline} pluralLabel="goals" renderItem={renderGoal} />
    </SummarySection>
  );
}

const styles = StyleSheet.create({
  rail: { flex: 1, width: 2, minHeight: 8, backgroundColor: colors.borderStrong },
  hiddenRail: { opacity: 0 },
});
