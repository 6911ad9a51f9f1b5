import { useRouter } from 'expo-router';

/** Leaves a screen. One that was opened by a link or a reload has nothing behind it, and goes to `fallback`. */
export function useGoBack(fallback: string): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
