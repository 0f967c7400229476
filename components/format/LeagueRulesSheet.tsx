import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingGroup } from '@/components/SettingGroup';
import { Sheet } from '@/components/Sheet';
import { TIE_BREAK_LABELS } from '@/domain/setup/describeRules';
import { applyPreset, findPreset, PRESET_NAMES } from '@/domain/setup/presets';
import { formatLengthSec, type FormatValues } from '@/domain/setup/settings';
import type { TieBreak } from '@/domain/types';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { spacing } from '@/styles/layout';

import { LengthRow } from './LengthRow';
import { OvertimeGroup } from './OvertimeGroup';
import { TieBreakOption } from './TieBreakOption';
import { useValidatedFormat } from './useValidatedFormat';

const PRESET_OPTIONS = PRESET_NAMES.map((name) => ({ value: name, label: name }));
const TIE_BREAK_ORDER: readonly TieBreak[] = ['ot', 'ot_then_shootout', 'repeated_ot', 'shootout', 'none'];

interface LeagueRulesSheetProps {
  values: FormatValues;
  /** Receives each valid change at once. */
  onChange: (values: FormatValues) => void;
  onClose: () => void;
}

export function LeagueRulesSheet({ values, onChange, onClose }: LeagueRulesSheetProps): ReactElement {
  const isLandscape = useIsLandscape();
  const editor = useValidatedFormat(values, onChange);
  const presetName = findPreset(values);
  const hasError = Object.keys(editor.errors).length > 0;

  return (
    <Sheet
      title="League rules"
      subtitle={presetName ? 'Pick a preset, or change any rule' : 'Custom rules'}
      hasTextInput
      onClose={onClose}
      footer={
        !isLandscape && (
          <Button label="Done" size="compact" disabled={hasError} onPress={onClose} style={styles.flexible} />
        )
      }
    >
      <SegmentedControl
        accessibilityLabel="Preset"
        options={PRESET_OPTIONS}
        value={presetName}
        onChange={(name) => editor.replaceValues(applyPreset(values, name))}
      />
      <View style={[styles.groups, styles.body, isLandscape && styles.columns]}>
        <View style={isLandscape && styles.flexible}>
          <SettingGroup title="Penalties">
            <LengthRow
              editor={editor}
              name="minorLengthSec"
              hint={`Double is ${formatLengthSec(2 * values.minorLengthSec)}`}
            />
            <LengthRow editor={editor} name="majorLengthSec" />
            <LengthRow editor={editor} name="misconductLengthSec" />
          </SettingGroup>
        </View>
        <View style={[styles.groups, isLandscape && styles.flexible]}>
          <View role="radiogroup" aria-label="Tied after the 3rd">
            <SettingGroup title="Tied after the 3rd">
              {TIE_BREAK_ORDER.map((tieBreak) => (
                <TieBreakOption
                  key={tieBreak}
                  label={TIE_BREAK_LABELS[tieBreak]}
                  isSelected={tieBreak === values.tieBreak}
                  onPress={() => editor.changeField('tieBreak', tieBreak)}
                />
              ))}
            </SettingGroup>
          </View>
          <OvertimeGroup editor={editor} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  body: { marginTop: spacing.sm },
  columns: { flexDirection: 'row' },
  flexible: { flex: 1 },
});
