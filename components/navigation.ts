import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** A screen that a link opened can be the only one in the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateHome();
}

export function getLiveGamePath(gameId: string): string {
  return `/game/${gameId}`;
}

export function getSummaryPath(gameId: string): string {
  return `/summary/${gameId}`;
}
