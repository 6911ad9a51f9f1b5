import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Emblem } from '@/components/app/Emblem';
import { AppText } from '@/components/ui';

interface SignInFrameProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInFrame({ title, message, children }: SignInFrameProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <View className="w-full max-w-md grow justify-center gap-4 self-center p-6">
            <Emblem size={84} />
            <View className="mb-4 gap-2">
              <AppText role="heading" aria-level={1} variant="display">
                {title}
              </AppText>
              <AppText tone="soft">{message}</AppText>
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
