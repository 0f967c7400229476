/** Logs the failure of a device feature that the game continues without, such as a vibration. */
export function logDeviceError(error: unknown): void {
  console.warn('A device API call failed.', error);
}
