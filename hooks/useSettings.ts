import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/domain/types';

export function useSettings(): Settings {
  return useStore(useServices().settings.snapshots);
}
