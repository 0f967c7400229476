import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { TextField } from '@/components/TextField';
import type { RecentTeam } from '@/domain/setup/recentTeams';
import {
  changeTeamCode,
  changeTeamName,
  normalizeCode,
  selectRecentTeam,
  type TeamInput,
} from '@/domain/setup/teamCodes';
import { getOpponent } from '@/domain/teams';
import type { PerTeam, Team } from '@/domain/types';
import { colors } from '@/styles/colors';
import { spacing } from '@/styles/layout';
import { MAX_FONT_SCALES, typography } from '@/styles/typography';

import { RecentTeamList } from './RecentTeamList';
import type { SetupForm } from './useSetupForm';

const TEAM_LABELS: PerTeam<string> = { home: 'Home team', away: 'Away team' };

interface TeamCardProps {
  team: Team;
  form: SetupForm;
  recentTeams: readonly RecentTeam[];
}

export function TeamCard({ team, form, recentTeams }: TeamCardProps): ReactElement {
  const { control, getValues, setValue, setFocus } = form;
  const teams = useWatch({ control, name: 'teams' });
  const {
    field: { ref: nameRef },
    fieldState: nameState,
    formState,
  } = useController({ control, name: `teams.${team}.name` });
  const {
    field: { ref: codeRef },
    fieldState: codeState,
  } = useController({ control, name: `teams.${team}.code` });
  const { name, code, codeSource } = teams[team];
  const nameError = nameState.error?.message;
  // A generated code is invalid only while the name is missing, which has its own message.
  const codeError = codeSource === 'generated' ? undefined : codeState.error?.message;

  function setTeams(nextTeams: PerTeam<TeamInput>): void {
    setValue('teams', nextTeams, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  // Replacing the text during typing would break the composition of Android keyboards and IMEs.
  function handleCodeBlur(): void {
    if (normalizeCode(code) !== code) setTeams(changeTeamCode(getValues('teams'), team, normalizeCode(code)));
  }

  const sharedInputProps = {
    focusColor: team,
    autoCorrect: false,
    autoComplete: 'off',
    returnKeyType: team === 'home' ? 'next' : 'done',
    submitBehavior: team === 'home' ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: team === 'home' ? () => setFocus('teams.away.name') : undefined,
  } as const;

  return (
    <Card tint={team} style={styles.card}>
      <View style={styles.fields}>
        <TextField
          {...sharedInputProps}
          ref={nameRef}
          label={TEAM_LABELS[team]}
          labelColor={team}
          accessibilityLabel={`${TEAM_LABELS[team]} name`}
          placeholder="Team name"
          autoCapitalize="words"
          value={name}
          hasError={nameError !== undefined}
          onChangeText={(text) => setTeams(changeTeamName(getValues('teams'), team, text))}
          containerStyle={styles.nameField}
        />
        <TextField
          {...sharedInputProps}
          ref={codeRef}
          label="Code"
          accessibilityLabel={`${TEAM_LABELS[team]} code`}
          placeholder={codeSource === 'generated' ? 'Auto' : undefined}
          autoCapitalize="characters"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALES.numberSmall}
          value={code}
          hasError={codeError !== undefined}
          onChangeText={(text) => setTeams(changeTeamCode(getValues('teams'), team, text))}
          onBlur={handleCodeBlur}
          containerStyle={styles.codeField}
          style={[typography.numberSmall, styles.codeInput, { color: colors[team] }]}
        />
      </View>
      {nameError !== undefined && <FieldError message={nameError} />}
      {codeError !== undefined && <FieldError message={codeError} />}
      {recentTeams.length > 0 && (
        <RecentTeamList
          team={team}
          recentTeams={recentTeams}
          currentName={name}
          opponentName={teams[getOpponent(team)].name}
          onSelect={(recentTeam) => setTeams(selectRecentTeam(getValues('teams'), team, recentTeam))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fields: { flexDirection: 'row', gap: spacing.sm },
  nameField: { flex: 1 },
  codeField: { width: 80 },
  codeInput: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
