import type { ReactElement } from 'react';

import type { GameAction } from '@/domain/commands/types';
import { useActionPreview } from '@/hooks/useActionPreview';

import { SheetMessage } from './SheetMessage';

interface ActionMessageProps {
  action: GameAction;
  /** Precedes the effects. */
  summary?: string;
  /** Shown when the action has no effect to describe. */
  fallback?: string;
  lineCount: number;
}

/** What `action` would do, or why it would be refused. A running clock re-renders only this component. */
export function ActionMessage({
  action,
  summary,
  fallback = '',
  lineCount,
}: ActionMessageProps): ReactElement {
  const { rejection, outcomeChange, effects } = useActionPreview(action);
  if (rejection) return <SheetMessage text={rejection} tone="error" lineCount={lineCount} />;
  const text = [summary, outcomeChange, ...effects].filter(Boolean).join(' ');
  return (
    <SheetMessage text={text || fallback} tone={outcomeChange ? 'warning' : 'info'} lineCount={lineCount} />
  );
}
