import { AccessibilityInfo } from 'react-native';

import { getTeamName } from '@/domain/teams';
import { formatPeriodName } from '@/domain/text/format';

import { useNewEvents } from './useNewEvents';

/** Tells a screen reader about goals and period ends. */
export function useGameAnnouncements(): void {
  useNewEvents(({ type, team, period }, { game }) => {
    const score = `${game.homeName} ${game.homeScore}, ${game.awayName} ${game.awayScore}.`;
    if (type === 'goal' && team) {
      AccessibilityInfo.announceForAccessibility(`Goal for ${getTeamName(game, team)}. ${score}`);
    } else if (type === 'period_end') {
      AccessibilityInfo.announceForAccessibility(`End of ${formatPeriodName(period)}. ${score}`);
    }
  });
}
