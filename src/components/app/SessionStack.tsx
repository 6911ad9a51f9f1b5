import { useQueryClient } from '@tanstack/react-query';
import { router, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSession } from '@/hooks/use-session';

/** Shows the sign-in screen alone until there is a session. A link that was opened before then is followed after. */
export function SessionStack() {
  const { status, user } = useSession();
  const openedAt = useRef<string | null>(useUnstableGlobalHref());
  const wasSignedOut = useRef(false);
  const queries = useQueryClient();

  // What one user fetched must not show to the next.
  useEffect(() => () => queries.clear(), [queries, user?.id]);

  useEffect(() => {
    if (status === 'signed-out') wasSignedOut.current = true;
    if (status !== 'signed-in') return;
    const link = openedAt.current;
    openedAt.current = null;
    if (wasSignedOut.current && link && link !== '/' && !link.startsWith('/sign-in')) router.push(link);
  }, [status]);

  if (status === 'loading') return <View className="flex-1 bg-page" />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signed-in'}>
        <Stack.Screen name="index" />
        <Stack.Screen name="account" />
        <Stack.Screen name="waiting" />
        <Stack.Screen name="circuit/new" />
        <Stack.Screen name="circuit/[id]" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed-out'}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
