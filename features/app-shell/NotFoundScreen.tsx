import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateHome } from '@/components/navigation';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen isScrollable>
      <EmptyState
        icon="whistle"
        title="Page not found"
        message="That link doesn't lead anywhere in Stoptime."
        action={{ label: 'Go to Home', onPress: navigateHome }}
      />
    </Screen>
  );
}
