import type { OverlayController } from '@/components/overlay/OverlayController';
import type { GameState } from '@/domain/types';

export interface SectionProps {
  /** A final game. */
  state: GameState;
}

export interface EventSectionProps extends SectionProps {
  /** Its value is the id of the event to edit. */
  eventEditor: OverlayController<string>;
}
