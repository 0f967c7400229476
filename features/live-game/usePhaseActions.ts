import { useShallow } from 'zustand/react/shallow';

import type { IconName } from '@/components/Icon';
import { useGameSelector } from '@/contexts/GameContext';
import { findReopenablePeriod } from '@/domain/commands/periodCommands';
import type { GameAction } from '@/domain/commands/types';
import { formatPeriod } from '@/domain/text/format';
import type { OpeningPressProps } from '@/hooks/usePressPreparation';
import { useSubmitAction } from '@/hooks/useSubmitAction';

import { useLiveOverlays } from './overlays/LiveOverlayContext';

export interface MenuAction extends OpeningPressProps {
  label: string;
  icon: IconName;
}

/** The ways back and forward between periods that the current phase offers. Each closes the menu. */
export function usePhaseActions(): MenuAction[] {
  const submitAction = useSubmitAction();
  const overlays = useLiveOverlays();
  const { status, currentPeriod } = useGameSelector(
    useShallow(({ state: { game } }) => ({ status: game.status, currentPeriod: game.currentPeriod })),
  );
  const reopenable = useGameSelector(useShallow(({ state }) => findReopenablePeriod(state)));

  function submitAndClose(action: GameAction): void {
    overlays.closeOverlay();
    submitAction(action);
  }

  const actions: MenuAction[] = [];
  if (reopenable) {
    const { period, restoreClockMs } = reopenable;
    actions.push({
      label: `Back to ${formatPeriod(period)}`,
      icon: 'arrow-undo',
      ...(restoreClockMs === null
        ? overlays.createPressProps({ kind: 'restore_clock', period })
        : { onPress: () => submitAndClose({ type: 'reopen_period' }) }),
    });
  } else if (status === 'shootout') {
    const onPress = (): void => submitAndClose({ type: 'undo_shootout_attempt' });
    actions.push({ label: 'Undo last attempt', icon: 'arrow-undo', onPress });
  }
  if (status === 'intermission') {
    const onPress = (): void => submitAndClose({ type: 'skip_intermission' });
    actions.push({ label: `Skip to ${formatPeriod(currentPeriod + 1)}`, icon: 'play-skip-forward', onPress });
  }
  return actions;
}
