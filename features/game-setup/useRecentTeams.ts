import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { listRecentTeams, type RecentTeam } from '@/domain/setup/recentTeams';
import { FINISHED_GAMES_QUERY_KEY } from '@/services/createAppContainer';

const RECENT_GAME_COUNT = 20;

/** The teams are only a shortcut, so a failed read omits those of finished games and shows no error. */
export function useRecentTeams(): RecentTeam[] {
  const { store, games } = useServices();
  // Read once, so that the game which this screen creates adds no row during the exit transition.
  const [unfinishedGame] = useState(() => games.unfinishedGame.getState()?.getState().game);
  const { data: finishedGames } = useQuery({
    queryKey: [FINISHED_GAMES_QUERY_KEY, 'recentTeams'],
    queryFn: () => store.listFinishedGames({ limit: RECENT_GAME_COUNT }),
  });

  return listRecentTeams([...(unfinishedGame ? [unfinishedGame] : []), ...(finishedGames ?? [])]);
}
