import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { GamePageRequest } from '@/database/GameStore';
import type { Game } from '@/domain/types';
import { FINISHED_GAMES_QUERY_KEY } from '@/services/createAppContainer';

import { useDeletedGameIds } from './useDeletedGameIds';

interface FinishedGames {
  /** The loaded pages, newest first, without the games that are being deleted. */
  games: Game[];
  query: UseInfiniteQueryResult;
}

export function useFinishedGames(pageSize: number): FinishedGames {
  const { store } = useServices();
  const deletedGameIds = useDeletedGameIds();
  const firstPageRequest: GamePageRequest = { limit: pageSize };
  const query = useInfiniteQuery({
    queryKey: [FINISHED_GAMES_QUERY_KEY, pageSize],
    queryFn: ({ pageParam }) => store.listFinishedGames(pageParam),
    initialPageParam: firstPageRequest,
    getNextPageParam: (page) => (page.length < pageSize ? null : { limit: pageSize, after: page.at(-1) }),
    // A screen that opens again reads one page, instead of showing and refreshing every cached page.
    gcTime: 0,
  });

  const pages = query.data?.pages;
  const games = (pages ?? []).flat().filter((game) => !deletedGameIds.includes(game.id));
  return { games, query };
}
