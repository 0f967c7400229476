import { useRef, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { FormatGroup } from '@/components/format/FormatGroup';
import { UnfinishedGameDialog } from '@/components/game/UnfinishedGameDialog';
import { MainButton } from '@/components/MainButton';
import { navigateBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { SetupValues } from '@/domain/setup/setupSchema';
import { TEAMS } from '@/domain/teams';
import type { GameSetup } from '@/domain/types';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { usePlayHaptic } from '@/hooks/usePlayHaptic';
import { spacing } from '@/styles/layout';

import { LeaveConfirmation } from './LeaveConfirmation';
import { TeamCard } from './TeamCard';
import { useRecentTeams } from './useRecentTeams';
import { useSetupForm } from './useSetupForm';
import { useStartGame } from './useStartGame';

export function GameSetupScreen(): ReactElement {
  const { form, formatEditor } = useSetupForm();
  const { startGame, conflict, dismissConflict, hasStarted } = useStartGame();
  const recentTeams = useRecentTeams();
  const isLandscape = useIsLandscape();
  const playHaptic = usePlayHaptic();
  const scrollViewRef = useRef<ScrollView>(null);
  const sectionOffsets = useRef({ home: 0, away: 0, format: 0 });

  function handleValidSetup(setup: GameSetup): Promise<void> {
    Keyboard.dismiss();
    return startGame(setup);
  }

  function scrollToFirstError(errors: FieldErrors<SetupValues>): void {
    const section = TEAMS.find((team) => errors.teams?.[team]) ?? 'format';
    scrollViewRef.current?.scrollTo({ y: sectionOffsets.current[section] });
    playHaptic('warning');
  }

  return (
    <Screen
      header={<ScreenHeader title="New game" onBack={navigateBack} />}
      mainButton={
        <MainButton
          label="Start"
          onPress={() => void form.handleSubmit(handleValidSetup, scrollToFirstError)()}
        />
      }
      isFullWidth={isLandscape}
      contentStyle={styles.body}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[styles.content, isLandscape && styles.columns]}
      >
        <View style={[styles.teams, isLandscape && styles.column]}>
          {TEAMS.map((team) => (
            <View
              key={team}
              onLayout={(event) => (sectionOffsets.current[team] = event.nativeEvent.layout.y)}
            >
              <TeamCard team={team} form={form} recentTeams={recentTeams} />
            </View>
          ))}
        </View>
        <View
          onLayout={(event) => (sectionOffsets.current.format = event.nativeEvent.layout.y)}
          style={isLandscape && styles.column}
        >
          <FormatGroup title="Game format" editor={formatEditor} />
        </View>
      </ScrollView>
      <LeaveConfirmation isEnabled={form.formState.isDirty && !hasStarted} />
      {conflict && (
        <UnfinishedGameDialog
          game={conflict.unfinishedGame}
          onResolve={(resolution) => void startGame(conflict.setup, resolution)}
          onCancel={dismissConflict}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  teams: { gap: spacing.md },
});
