import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen isScrollable>
      <ErrorState
        title="Something went wrong"
        message="Your games are saved, and a running clock keeps its time."
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
