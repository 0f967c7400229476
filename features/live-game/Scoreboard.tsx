import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { navigateHome } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { useGameSelector } from '@/contexts/GameContext';
import type { Team } from '@/domain/types';
import type { OpeningPressProps } from '@/hooks/usePressPreparation';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import { AdjustButton } from './clock/AdjustButton';
import { MainClock } from './clock/MainClock';
import { PeriodIndicator } from './clock/PeriodIndicator';
import { ShootoutBoard } from './clock/ShootoutBoard';
import { Feed } from './feed/Feed';
import { useLiveOverlays } from './overlays/LiveOverlayContext';
import { PenaltyColumn, PenaltyStrip } from './penalty-strip/PenaltyStrip';
import { PromptArea, useBannerTargetId } from './PromptArea';
import { TeamPanel } from './team-panel/TeamPanel';
import { useGameAnnouncements } from './useGameAnnouncements';
import { useScoreboardMetrics, type ScoreboardMetrics } from './useScoreboardMetrics';

interface LayoutProps {
  metrics: ScoreboardMetrics;
  isShootout: boolean;
  menuPressProps: OpeningPressProps;
}

/** Lays out Live Game. Each part subscribes to its own values, so this renders only on a layout change. */
export function Scoreboard(): ReactElement {
  const metrics = useScoreboardMetrics();
  const overlays = useLiveOverlays();
  const isShootout = useGameSelector(({ state }) => state.game.status === 'shootout');
  const Layout = metrics.isLandscape ? LandscapeLayout : PortraitLayout;
  useGameAnnouncements();

  return (
    <Screen
      isFullWidth
      contentStyle={[
        metrics.isLandscape ? styles.row : styles.column,
        { paddingHorizontal: metrics.edgePadding },
      ]}
    >
      <Layout
        metrics={metrics}
        isShootout={isShootout}
        menuPressProps={overlays.createPressProps({ kind: 'menu' })}
      />
    </Screen>
  );
}

function PortraitLayout({ metrics, isShootout, menuPressProps }: LayoutProps): ReactElement {
  const adjustButtonStyle = { width: metrics.adjustButtonWidth };
  return (
    <>
      <View style={styles.header}>
        <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigateHome} />
        <PeriodIndicator />
        <IconButton icon="ellipsis-horizontal" accessibilityLabel="Game menu" {...menuPressProps} />
      </View>
      <View style={[styles.row, { height: metrics.clockHeight }]}>
        {isShootout ? (
          <ShootoutBoard metrics={metrics} />
        ) : (
          <>
            <AdjustButton direction={-1} style={adjustButtonStyle} />
            <MainClock metrics={metrics} />
            <AdjustButton direction={1} style={adjustButtonStyle} />
          </>
        )}
      </View>
      <View style={styles.row}>
        <TeamPanel team="home" metrics={metrics} />
        <TeamPanel team="away" metrics={metrics} />
      </View>
      {!isShootout && <PenaltyStrip />}
      <PromptArea />
      <Feed />
    </>
  );
}

function LandscapeLayout({ metrics, isShootout, menuPressProps }: LayoutProps): ReactElement {
  // The banner leaves no height for the feed.
  const hasBanner = useBannerTargetId() !== undefined;
  const renderTeam = (team: Team): ReactElement => (
    <View style={[styles.column, { width: metrics.panelWidth }]}>
      <TeamPanel team={team} metrics={metrics} />
      {!isShootout && <PenaltyColumn team={team} />}
    </View>
  );
  return (
    <>
      {renderTeam('home')}
      <View style={[styles.column, styles.flexible]}>
        <View style={{ height: metrics.clockHeight }}>
          {isShootout ? <ShootoutBoard metrics={metrics} /> : <MainClock metrics={metrics} />}
        </View>
        <View style={[styles.row, { height: sizes.largeTouchTarget * metrics.scale }]}>
          {isShootout ? (
            <View style={styles.flexible}>
              <PromptArea />
            </View>
          ) : (
            <AdjustButton direction={-1} style={styles.flexible} />
          )}
          <Touchable aria-label="Game menu" {...menuPressProps} style={styles.menuButton}>
            <Icon name="ellipsis-horizontal" size={22} />
          </Touchable>
          {!isShootout && <AdjustButton direction={1} style={styles.flexible} />}
        </View>
        {!isShootout && <PromptArea />}
        {!hasBanner && <Feed />}
      </View>
      {renderTeam('away')}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  flexible: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  menuButton: {
    width: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
