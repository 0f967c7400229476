import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useOverlayController } from '@/components/overlay/OverlayController';
import { OverlayOutlet } from '@/components/overlay/OverlayOutlet';
import { Touchable } from '@/components/Touchable';
import { describeLeagueRules } from '@/domain/setup/describeRules';
import { findPreset } from '@/domain/setup/presets';
import type { FormatValues } from '@/domain/setup/settings';
import { spacing } from '@/styles/layout';

import { LeagueRulesSheet } from './LeagueRulesSheet';

interface LeagueRulesRowProps {
  values: FormatValues;
  onChange: (values: FormatValues) => void;
}

export function LeagueRulesRow({ values, onChange }: LeagueRulesRowProps): ReactElement {
  const overlays = useOverlayController<'league_rules'>();
  const presetLabel = findPreset(values) ?? 'Custom';
  const summary = describeLeagueRules(values);

  return (
    <>
      <Touchable
        aria-label={`League rules, ${presetLabel}, ${summary}`}
        {...overlays.createPressProps('league_rules')}
        style={styles.row}
      >
        <View style={styles.labels}>
          <AppText variant="bodyStrong">League rules</AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <AppText variant="bodyStrong" color="link">
          {presetLabel}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      <OverlayOutlet
        controller={overlays}
        renderOverlay={(_, onClose) => (
          <LeagueRulesSheet values={values} onChange={onChange} onClose={onClose} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  labels: { flex: 1 },
});
