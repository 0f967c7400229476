import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { NewerSchemaError } from '@/database/migrations';

interface DatabaseErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const message =
    error instanceof NewerSchemaError
      ? 'They were saved by a newer version of Stoptime. Update the app to open them. Nothing has been changed.'
      : 'Nothing has been deleted. Check that your phone has free space, then try again.';
  return (
    <Screen isScrollable>
      <ErrorState title="Couldn't open your games" message={message} onRetry={onRetry} />
    </Screen>
  );
}
