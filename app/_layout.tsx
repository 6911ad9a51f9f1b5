import '@/theme/global.css';
import '@/utils/zod-without-eval';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { AppProviders } from '@/components/app/AppProviders';
import { SessionStack } from '@/components/app/SessionStack';
import { FONT_FILES } from '@/theme/typography';

export { CrashPage as ErrorBoundary } from '@/components/app/CrashPage';

export default function RootLayout() {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  // A phone measures text once, so it waits for the fonts. A browser swaps them in.
  if (Platform.OS !== 'web' && !fontsLoaded && !fontFailure) return null;
  return (
    <AppProviders>
      <SessionStack />
    </AppProviders>
  );
}
