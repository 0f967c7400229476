import type { GameState } from '@/domain/types';

export interface SectionProps {
  /** A final game. */
  state: GameState;
}

export interface EventSectionProps extends SectionProps {
  onEditEvent: (eventId: string) => void;
}
