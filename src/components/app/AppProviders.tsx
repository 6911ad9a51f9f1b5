import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Overlays } from '@/components/ui/Overlays';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useOfflineShell } from '@/hooks/use-offline-shell';
import { navigatorTheme, paperTheme } from '@/theme/library-themes';
import { PALETTES } from '@/theme/tokens';
import { usePaletteName } from '@/theme/use-palette';

/** Offline, a request fails at once and its screen says so. The library's default is to wait in silence. */
const FAIL_WHEN_OFFLINE = { networkMode: 'always', retry: false } as const;

export function AppProviders({ children }: { children: ReactNode }) {
  const name = usePaletteName();
  const themes = useMemo(() => ({ paper: paperTheme(name), navigator: navigatorTheme(name) }), [name]);
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: FAIL_WHEN_OFFLINE, mutations: FAIL_WHEN_OFFLINE } }),
  );
  useOfflineShell();
  // The window shows through while the phone turns or a screen slides in.
  useEffect(() => void setBackgroundColorAsync(PALETTES[name].page), [name]);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queries}>
        <PaperProvider theme={themes.paper}>
          <ThemeProvider value={themes.navigator}>
            <ThemeScope>
              <StatusBar style={name === 'night' ? 'light' : 'dark'} />
              {children}
              <Overlays root />
            </ThemeScope>
          </ThemeProvider>
        </PaperProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
