import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { SettingRow } from '@/components/SettingRow';

/** Replaces an overtime row when the tie-break has no overtime. */
export function NotApplicableRow({ label, hint }: { label: string; hint: string }): ReactElement {
  return (
    <SettingRow label={label} hint={hint}>
      <AppText variant="bodyStrong" color="textSecondary">
        None
      </AppText>
    </SettingRow>
  );
}
