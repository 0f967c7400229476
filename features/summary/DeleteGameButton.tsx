import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigation';
import { useServices } from '@/contexts/ServicesContext';
import { useDeletedGameIds } from '@/hooks/useDeletedGameIds';

/** Deletes the game and leaves Summary. The undo toast takes the place of a confirmation. */
export function DeleteGameButton({ gameId }: { gameId: string }): ReactElement {
  const { deleteGame } = useServices().deleter;
  const isDeleted = useDeletedGameIds().includes(gameId);

  // A swipe in History can delete the game of a Summary that is only prefetched.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigateBack();
    }, [isDeleted]),
  );

  return (
    <IconButton
      icon="trash-outline"
      accessibilityLabel="Delete game"
      onPress={() => void deleteGame(gameId)}
    />
  );
}
