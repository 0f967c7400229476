import type { ReactElement } from 'react';

import { SettingGroup } from '@/components/SettingGroup';
import { hasOvertime } from '@/domain/setup/settings';

import { LengthRow } from './LengthRow';
import { NotApplicableRow } from './NotApplicableRow';
import { SkaterCountRow } from './SkaterCountRow';
import type { FormatEditor } from './types';

/** Both rows remain without overtime, so that the sheet does not resize when the preset changes. */
export function OvertimeGroup({ editor }: { editor: FormatEditor }): ReactElement {
  const { acceptedValues: values, changeField } = editor;
  const { defaultSkaters, otIntermissionMin } = values;
  const otSkaterCount = values.otSkaterCount ?? defaultSkaters;

  if (!hasOvertime(values)) {
    return (
      <SettingGroup title="Overtime">
        <SkaterCountRow label="Skaters in OT" hint="No overtime" value={null} maxCount={0} />
        <NotApplicableRow label="Break before OT" hint="No overtime" />
      </SettingGroup>
    );
  }

  return (
    <SettingGroup title="Overtime">
      <SkaterCountRow
        label="Skaters in OT"
        hint={otSkaterCount === defaultSkaters ? 'Full strength' : `${defaultSkaters} in regulation`}
        value={otSkaterCount}
        maxCount={defaultSkaters}
        onChange={(count) => changeField('otSkaterCount', count < defaultSkaters ? count : null)}
      />
      <LengthRow
        editor={editor}
        name="otIntermissionMin"
        hint={otIntermissionMin === null ? 'As intermission' : '0 skips it'}
      />
    </SettingGroup>
  );
}
