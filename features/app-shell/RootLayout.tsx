import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { useServices } from '@/contexts/ServicesContext';
import { colors } from '@/styles/colors';
import { FONT_SOURCES } from '@/styles/fonts';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function RootLayout(): ReactElement {
  const { loadStoredData } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const storedData = useQuery({ queryKey: ['storedData'], queryFn: () => loadStoredData().then(() => true) });
  const isSettled = (areFontsLoaded || fontError !== null) && storedData.isFetched;

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {isSettled && storedData.error && (
        <DatabaseErrorScreen error={storedData.error} onRetry={() => void storedData.refetch()} />
      )}
      {isSettled && storedData.isSuccess && (
        <ThemeProvider value={NAVIGATION_THEME}>
          <OverlayProvider>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="index" />
              {/* An edge swipe must not leave the game by accident. */}
              <Stack.Screen name="game/[id]" options={{ gestureEnabled: false }} />
              {/* iOS swipes back from anywhere, which is also the motion that closes a revealed row. */}
              <Stack.Screen name="history" options={{ fullScreenGestureEnabled: false }} />
            </Stack>
          </OverlayProvider>
        </ThemeProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
