import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useDeferredGameState } from '@/contexts/GameContext';
import { getTeamCode, getTeamName, TEAMS } from '@/domain/teams';
import { formatPeriod } from '@/domain/text/format';
import { spacing } from '@/styles/layout';

import { GoalFields } from '../parts/GoalFields';
import { isClockActive } from './eventDraft';
import { PenaltyFields } from './PenaltyFields';
import { TimeField } from './TimeField';
import type { EventForm } from './useEventForm';

/** The fields that the editor and Add missed event share. */
export function EventFields({ form: { draft, updateDraft } }: { form: EventForm }): ReactElement {
  const { game } = useDeferredGameState();
  const teamOptions = TEAMS.map((team) => ({
    value: team,
    label: getTeamCode(game, team),
    accessibilityLabel: getTeamName(game, team),
  }));
  const periodOptions = Array.from({ length: game.currentPeriod }, (_, index) => ({
    value: index + 1,
    label: formatPeriod(index + 1),
  }));
  const isTimeActive = isClockActive(draft);
  const detailProps = { team: draft.team, isActive: !isTimeActive };

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          accessibilityLabel="Team"
          options={teamOptions}
          value={draft.team}
          onChange={(team) => updateDraft({ team })}
          style={getControlStyle(teamOptions.length)}
        />
        {periodOptions.length > 1 && (
          <SegmentedControl
            accessibilityLabel="Period"
            options={periodOptions}
            value={draft.period}
            onChange={(period) => updateDraft({ period })}
            style={getControlStyle(periodOptions.length)}
          />
        )}
      </View>
      <TimeField
        game={game}
        clock={draft.clock}
        period={draft.period}
        team={draft.team}
        isActive={isTimeActive}
        onChange={(clock) => updateDraft({ clock, isClockSelected: true })}
      />
      {draft.type === 'goal' && (
        <GoalFields
          {...detailProps}
          draft={draft.goal}
          onChange={(goal) => updateDraft({ goal, isClockSelected: false })}
        />
      )}
      {draft.type === 'penalty' && (
        <PenaltyFields
          {...detailProps}
          format={game}
          draft={draft.penalty}
          onChange={(penalty) => updateDraft({ penalty, isClockSelected: false })}
        />
      )}
    </>
  );
}

/** Without a `flexBasis`, Yoga measures each control at full width and reserves a second line. */
function getControlStyle(optionCount: number): StyleProp<ViewStyle> {
  return [styles.control, { flexBasis: optionCount * 56 + 6 }];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  control: { flexGrow: 1, minWidth: 0, flexWrap: 'wrap' },
});
