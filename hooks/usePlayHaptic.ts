import { useServices } from '@/contexts/ServicesContext';
import type { HapticCue } from '@/services/types';

/** The returned function does nothing while haptics are off in Settings. */
export function usePlayHaptic(): (cue: HapticCue) => void {
  const { haptics, settings } = useServices();
  return (cue) => {
    if (settings.snapshots.getState().haptics) haptics.playCue(cue);
  };
}
