import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getTeamCode, getTeamName, TEAMS } from '@/domain/teams';
import type { Game, Team } from '@/domain/types';
import { colors } from '@/styles/colors';
import { sizes, spacing } from '@/styles/layout';
import { MAX_FONT_SCALES } from '@/styles/typography';

import { listPeriodColumns, type PeriodColumn } from './listPeriodColumns';
import type { SectionProps } from './types';

const ROW_HEADING_WIDTH = 84;
const MIN_COLUMN_WIDTH = 40;
/** The screen's edges, the card's border and a row's padding. */
const HORIZONTAL_INSET = 2 * (spacing.screenEdge + 1) + spacing.md + spacing.xs;

interface TableRow {
  key: string;
  heading: ReactElement;
  cells: ReactElement[];
}

function renderCode(game: Game, team: Team): ReactElement {
  return (
    <AppText variant="numberSmall" color={team} align="left">
      {getTeamCode(game, team)}
    </AppText>
  );
}

function renderLabel(label: string): ReactElement {
  return <AppText variant="badge">{label}</AppText>;
}

function renderCounts(game: Game, { name, goals, shots }: PeriodColumn, team: Team): ReactElement {
  const spokenShots = shots ? `, shots ${shots[team]}` : '';
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${getTeamName(game, team)}: goals ${goals[team]}${spokenShots}`}
      style={styles.counts}
    >
      <AppText variant="numberSmall">{goals[team]}</AppText>
      {shots && (
        <AppText variant="label" color="textSecondary" style={styles.shots}>
          {shots[team]}
        </AppText>
      )}
    </View>
  );
}

/** Goals and shots by period. When the periods do not fit side by side, they become the rows. */
export function PeriodTable({ state }: SectionProps): ReactElement {
  const { game } = state;
  const { width, fontScale } = useWindowDimensions();
  const columns = listPeriodColumns(state);
  const textScale = Math.min(fontScale, MAX_FONT_SCALES.numberSmall);
  const requiredWidth = (ROW_HEADING_WIDTH + columns.length * MIN_COLUMN_WIDTH) * textScale;
  const isTransposed = requiredWidth > Math.min(width, sizes.maxContentWidth) - HORIZONTAL_INSET;

  const headerRow: TableRow = {
    key: 'header',
    heading: (
      <AppText variant="badge">
        Goals{' '}
        <AppText variant="badge" color="textSecondary">
          Shots
        </AppText>
      </AppText>
    ),
    cells: isTransposed
      ? TEAMS.map((team) => renderCode(game, team))
      : columns.map(({ heading }) => renderLabel(heading)),
  };
  const bodyRows: TableRow[] = isTransposed
    ? columns.map((column) => ({
        key: column.name,
        heading: renderLabel(column.name),
        cells: TEAMS.map((team) => renderCounts(game, column, team)),
      }))
    : TEAMS.map((team) => ({
        key: team,
        heading: renderCode(game, team),
        cells: columns.map((column) => renderCounts(game, column, team)),
      }));

  return (
    <Card style={styles.card}>
      {[headerRow, ...bodyRows].map((row) => (
        <View key={row.key} style={[styles.row, row === headerRow ? styles.headerRow : styles.bodyRow]}>
          <View style={{ width: ROW_HEADING_WIDTH * textScale }}>{row.heading}</View>
          {row.cells.map((cell, index) => (
            <View key={index} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  headerRow: { minHeight: 34, backgroundColor: colors.primary },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, alignItems: 'center' },
  counts: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  shots: { fontSize: 14, letterSpacing: 0 },
});
