import '@/theme/global.css';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { AppProviders } from '@/components/app/AppProviders';
import { FONT_FILES } from '@/theme/typography';

export default function RootLayout() {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  // A phone measures text once, so it waits for the fonts. A browser swaps them in.
  if (Platform.OS !== 'web' && !fontsLoaded && !fontFailure) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
