import { createUndoConfirmation } from '@/components/game/createUndoConfirmation';
import { useGameController } from '@/contexts/GameContext';
import { useToastActions } from '@/contexts/ToastContext';
import { findLatestEvent } from '@/domain/events';
import { getTeamStatistics } from '@/domain/statistics';
import { getTeamName } from '@/domain/teams';
import type { Team } from '@/domain/types';
import type { OpeningPressProps } from '@/hooks/usePressPreparation';
import { useSubmitAction } from '@/hooks/useSubmitAction';

import { useLiveOverlays } from '../overlays/LiveOverlayContext';

interface TeamActions {
  addGoal: () => void;
  addShot: () => void;
  addAttempt: (scored: boolean) => void;
  penaltyPressProps: OpeningPressProps;
  confirmUndo: (type: 'goal' | 'shot') => void;
}

export function useTeamActions(team: Team): TeamActions {
  const controller = useGameController();
  const overlays = useLiveOverlays();
  const submitAction = useSubmitAction();
  const { showNotice } = useToastActions();

  return {
    addGoal: () => {
      // The second tap of a double tap can arrive before the sheet covers the button.
      if (overlays.isOverlayOpen()) return;
      const { rejection, eventId } = submitAction({ type: 'add_goal', team });
      if (!rejection && controller.getState().game.status === 'live')
        overlays.openOverlay({ kind: 'goal_entry', eventId });
    },
    addShot: () => void submitAction({ type: 'add_shot', team }),
    addAttempt: (scored) => void submitAction({ type: 'add_shootout_attempt', team, scored }),
    penaltyPressProps: overlays.createPressProps({ kind: 'penalty_picker', team }),
    confirmUndo: (type) => {
      const state = controller.getState();
      const event = findLatestEvent(state, type, team);
      if (event) {
        overlays.openOverlay({ kind: 'confirmation', confirmation: createUndoConfirmation(state, event) });
        return;
      }
      const hint = getTeamStatistics(state)[team].goals > 0 ? " A goal's shot goes with its goal." : '';
      showNotice(`No ${type} to undo for ${getTeamName(state.game, team)}.${hint}`);
    },
  };
}
