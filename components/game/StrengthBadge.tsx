import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { Strength } from '@/domain/types';

/** Renders nothing at even strength. */
export function StrengthBadge({ strength }: { strength: Strength | null }): ReactElement | null {
  if (strength === 'pp') return <Badge label="PP" tone="highlight" accessibilityLabel="Power play" />;
  if (strength === 'sh') return <Badge label="SH" tone="danger" accessibilityLabel="Shorthanded" />;
  return null;
}
