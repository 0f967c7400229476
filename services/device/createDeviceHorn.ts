import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import hornSound from '@/assets/horn.wav';
import type { Horn } from '@/services/types';

import { logDeviceError } from './logDeviceError';

export function createDeviceHorn(): Horn {
  // The horn must sound on a silenced phone, and must not pause music that the phone plays for the rink.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(logDeviceError);
  const player = createAudioPlayer(hornSound);

  async function playFromStart(): Promise<void> {
    player.muted = false;
    await player.seekTo(0);
    player.play();
  }

  return {
    play() {
      playFromStart().catch(logDeviceError);
    },
    stop() {
      // On return to the foreground, expo-audio resumes a player that was playing when the app left it,
      // even after pause(). Muting keeps that remainder silent.
      player.muted = true;
      player.pause();
    },
  };
}
