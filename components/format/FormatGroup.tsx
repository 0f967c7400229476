import type { ReactElement } from 'react';

import { SettingGroup } from '@/components/SettingGroup';
import { REGULATION_PERIOD_COUNT } from '@/domain/clock';
import { TIE_BREAK_LABELS } from '@/domain/setup/describeRules';
import { hasOvertime, isFullPeriodOvertime } from '@/domain/setup/settings';

import { LeagueRulesRow } from './LeagueRulesRow';
import { LengthRow } from './LengthRow';
import { NotApplicableRow } from './NotApplicableRow';
import { SkaterCountRow } from './SkaterCountRow';
import type { FormatEditor } from './types';

/** The format rows of Game Setup and Settings. */
export function FormatGroup({ title, editor }: { title: string; editor: FormatEditor }): ReactElement {
  const { values, changeField, replaceValues } = editor;
  return (
    <SettingGroup title={title}>
      <LengthRow editor={editor} name="defaultPeriodMin" hint={`${REGULATION_PERIOD_COUNT} periods`} />
      <LengthRow editor={editor} name="defaultIntermissionMin" hint="0 skips it" />
      {hasOvertime(values) ? (
        <LengthRow
          editor={editor}
          name="defaultOtMin"
          hint={isFullPeriodOvertime(values) ? 'A full period' : 'Sudden death'}
        />
      ) : (
        <NotApplicableRow label="Overtime" hint={TIE_BREAK_LABELS[values.tieBreak]} />
      )}
      <SkaterCountRow
        label="Skaters per side"
        value={values.defaultSkaters}
        onChange={(skaterCount) => changeField('defaultSkaters', skaterCount)}
      />
      <LeagueRulesRow values={editor.acceptedValues} onChange={replaceValues} />
    </SettingGroup>
  );
}
