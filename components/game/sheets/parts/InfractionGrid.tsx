import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { KEY_GAP } from '@/components/NumberPad';
import { SheetScrollView } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { COMMON_INFRACTIONS, MORE_INFRACTIONS, type Infraction } from '@/domain/infractions';
import type { GameFormat, PenaltyType } from '@/domain/types';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import { formatTypeMinutes, resolvePenaltyType } from './penaltyLengths';

const SHORT_LABELS: Record<string, string> = { unsportsmanlike_conduct: 'Unsportsmanlike' };

/** The window widths below which the longest label needs the condensed typeface, at the default text size. */
const MIN_REGULAR_WIDTHS = { portrait: 360, landscape: 780 };

interface InfractionGridProps {
  format: GameFormat;
  /** The selected length chip, or null for each infraction's default. */
  selectedType: PenaltyType | null;
  onSelect: (infraction: Infraction) => void;
}

function splitIntoRows(cells: readonly ReactElement[], columnCount: number): ReactElement[][] {
  const rowCount = Math.ceil(cells.length / columnCount);
  return Array.from({ length: rowCount }, (_, index) =>
    cells.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/** The common infractions, or the others after "More". Both pages have the same height. */
export function InfractionGrid({ format, selectedType, onSelect }: InfractionGridProps): ReactElement {
  const [isMoreShown, setIsMoreShown] = useState(false);
  const { width, height, fontScale } = useWindowDimensions();
  const columnCount = width >= sizes.maxContentWidth ? 3 : 2;
  const isLandscape = width > height;
  const isCondensed = width < fontScale * MIN_REGULAR_WIDTHS[isLandscape ? 'landscape' : 'portrait'];
  const rowGap = isLandscape ? spacing.xs : KEY_GAP;
  const rowHeight = Math.min(width, height) >= sizes.maxContentWidth ? sizes.button : sizes.touchTarget;
  const commonRowCount = Math.ceil((COMMON_INFRACTIONS.length + 1) / columnCount);
  const minHeight = commonRowCount * (rowHeight + rowGap) - rowGap;

  const cells = (isMoreShown ? MORE_INFRACTIONS : COMMON_INFRACTIONS).map((infraction) => {
    const minutes = formatTypeMinutes(format, resolvePenaltyType(infraction, selectedType));
    return (
      <Touchable
        key={infraction.code}
        aria-label={`${infraction.label}, ${minutes} minutes`}
        onPress={() => onSelect(infraction)}
        style={[styles.cell, styles.infraction, isCondensed && styles.condensed]}
        pressedStyle={styles.pressed}
      >
        <AppText
          variant={isCondensed ? 'chip' : 'bodyStrong'}
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {SHORT_LABELS[infraction.code] ?? infraction.label}
        </AppText>
        <AppText aria-hidden variant="captionStrong" color="textSecondary">
          {minutes}
        </AppText>
      </Touchable>
    );
  });
  const pageButton = (
    <Touchable
      key="page"
      aria-label={isMoreShown ? 'Common infractions' : 'More infractions'}
      onPress={() => setIsMoreShown(!isMoreShown)}
      style={[styles.cell, styles.pageButton]}
    >
      {isMoreShown && <Icon name="chevron-back" size={16} color="link" />}
      <AppText variant="bodyStrong" color="link">
        {isMoreShown ? 'Common' : 'More'}
      </AppText>
      {!isMoreShown && <Icon name="chevron-forward" size={16} color="link" />}
    </Touchable>
  );

  return (
    <SheetScrollView
      key={String(isMoreShown)}
      indicatorStyle="white"
      persistentScrollbar
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={{ minHeight, rowGap }}
    >
      {splitIntoRows([...cells, pageButton], columnCount).map((row, index) => (
        <View key={index} style={[styles.row, row.length === 1 && styles.pageButtonRow]}>
          {row}
        </View>
      ))}
    </SheetScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  row: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  pageButtonRow: { flexGrow: 0 },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  infraction: { borderColor: 'transparent', backgroundColor: colors.surfaceRaised },
  condensed: { paddingHorizontal: KEY_GAP },
  pressed: { backgroundColor: colors.borderStrong },
  label: { flex: 1, fontSize: 15 },
  pageButton: { justifyContent: 'center', borderColor: colors.border },
});
