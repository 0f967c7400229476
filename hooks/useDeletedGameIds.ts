import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';

export function useDeletedGameIds(): readonly string[] {
  return useStore(useServices().deleter.deletedGameIds);
}
