export { RenderErrorScreen as ErrorBoundary } from '@/features/app-shell/RenderErrorScreen';
export { RootLayout as default } from '@/features/app-shell/RootLayout';

// Home is beneath any screen that a link opens.
export const unstable_settings = { anchor: 'index' };
