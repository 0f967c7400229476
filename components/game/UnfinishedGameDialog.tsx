import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { getScore } from '@/domain/teams';
import { isolateText } from '@/domain/text/bidi';
import { formatScore } from '@/domain/text/format';
import type { Game } from '@/domain/types';
import type { UnfinishedGameResolution } from '@/services/GameManager';

interface UnfinishedGameDialogProps {
  game: Game;
  onResolve: (resolution: UnfinishedGameResolution) => void;
  onCancel: () => void;
}

export function UnfinishedGameDialog({ game, onResolve, onCancel }: UnfinishedGameDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Another game is unfinished"
      message="End it to keep it in History with its current score, or discard it for good."
      details={[`${isolateText(game.homeName)} ${formatScore(getScore(game))} ${isolateText(game.awayName)}`]}
      actions={[
        { label: 'End it', onPress: () => onResolve('end') },
        { label: 'Discard it', tone: 'dangerSubtle', onPress: () => onResolve('discard') },
      ]}
      onCancel={onCancel}
    />
  );
}
