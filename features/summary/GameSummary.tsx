import type { ReactElement } from 'react';

import { Deferred } from '@/components/Deferred';
import { EventEditorSheet } from '@/components/game/sheets/EventEditorSheet';
import { navigateBack } from '@/components/navigation';
import { useOverlayController } from '@/components/overlay/OverlayController';
import { OverlayOutlet } from '@/components/overlay/OverlayOutlet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { GameState } from '@/domain/types';

import { AddScorerButton } from './AddScorerButton';
import { CorrectionButtons } from './CorrectionButtons';
import { DeleteGameButton } from './DeleteGameButton';
import { GoalTimeline } from './GoalTimeline';
import { OtherEntries } from './OtherEntries';
import { PenaltyList } from './PenaltyList';
import { PeriodTable } from './PeriodTable';
import { ResultCard } from './ResultCard';
import { ShareButton } from './ShareButton';
import { ShootoutAttempts } from './ShootoutAttempts';
import { TeamComparison } from './TeamComparison';

/** `state` is final. */
export function GameSummary({ state }: { state: GameState }): ReactElement {
  const eventEditor = useOverlayController<string>();

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title="Summary"
          onBack={navigateBack}
          right={<DeleteGameButton gameId={state.game.id} />}
        />
      }
      mainButton={<ShareButton state={state} />}
    >
      <ResultCard game={state.game} />
      <AddScorerButton state={state} />
      <TeamComparison state={state} />
      <PeriodTable state={state} />
      <Deferred>
        <GoalTimeline state={state} eventEditor={eventEditor} />
        <ShootoutAttempts state={state} />
        <CorrectionButtons state={state} />
        <PenaltyList state={state} eventEditor={eventEditor} />
        <OtherEntries state={state} eventEditor={eventEditor} />
      </Deferred>
      <OverlayOutlet
        controller={eventEditor}
        renderOverlay={(eventId, onClose) => <EventEditorSheet eventId={eventId} onClose={onClose} />}
      />
    </Screen>
  );
}
