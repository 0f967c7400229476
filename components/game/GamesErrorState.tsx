import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';

/** Replaces a list of finished games that could not be read. */
export function GamesErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  return <ErrorState title="Couldn't load your games" message="They are still saved." onRetry={onRetry} />;
}
