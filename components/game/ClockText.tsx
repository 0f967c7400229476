import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useClockText } from '@/hooks/useClock';

/** The only part of a clock that a tick re-renders. */
export function ClockText(props: Omit<ComponentProps<typeof AppText>, 'children'>): ReactElement {
  return <AppText {...props}>{useClockText()}</AppText>;
}
