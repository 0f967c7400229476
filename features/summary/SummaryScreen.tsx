import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { RouteGameProvider } from '@/components/game/RouteGameProvider';
import { getLiveGamePath } from '@/components/navigation';
import { useGameSelector } from '@/contexts/GameContext';

import { GameSummary } from './GameSummary';
import { useFinalState } from './useFinalState';

/** Follows the saved state, so that a reopening whose write fails stays on Summary. */
function LiveGameRedirect(): ReactElement | null {
  const { id, status } = useGameSelector(({ savedState }) => savedState.game);
  return status === 'final' ? null : <Redirect href={getLiveGamePath(id)} />;
}

function FinalGameSummary(): ReactElement | null {
  const state = useFinalState();
  return state && <GameSummary state={state} />;
}

export function SummaryScreen(): ReactElement {
  return (
    <RouteGameProvider title="Summary">
      <FinalGameSummary />
      <LiveGameRedirect />
    </RouteGameProvider>
  );
}
