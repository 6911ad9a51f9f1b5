import { useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/use-go-back';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { GlyphButton } from './GlyphButton';
import { RevealingScroll } from './RevealingScroll';

const column = (wide?: boolean): string => `w-full self-center ${wide ? '' : 'max-w-column'}`;

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when no screen lies behind this one. Left out, there is no Back. */
  back?: string;
  right?: ReactNode;
  /** Uses the whole window, and not a centred column. */
  wide?: boolean;
}

function PageHeader({ title, subtitle, back, right, wide }: PageHeaderProps) {
  const goBack = useGoBack(back ?? '/');
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · Racetrack`;
    }, [title]),
  );
  return (
    <View
      className={`min-h-16 flex-row items-center gap-1 py-1.5 pr-2 ${back ? 'pl-1' : 'pl-4'} ${column(wide)}`}
    >
      {back ? <GlyphButton icon={ArrowLeft} label="Back" onPress={goBack} /> : null}
      <View className="flex-1">
        <AppText role="heading" aria-level={1} variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="soft" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right}
    </View>
  );
}

interface PageBodyProps {
  children: ReactNode;
  /** Buttons, fixed at the bottom. Give each `grow`. */
  footer?: ReactNode;
  /** False where the content scrolls by itself, as a list or a map does. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  wide?: boolean;
}

/** A page without its header, which is what a tab shows. */
export function PageBody({ children, footer, scroll = true, scrollRef, wide }: PageBodyProps) {
  return (
    <View className="flex-1 bg-page">
      {scroll ? (
        <RevealingScroll ref={scrollRef} className={`grow gap-4 px-4 pb-6 pt-2 ${column(wide)}`}>
          {children}
        </RevealingScroll>
      ) : (
        <View className={`flex-1 ${column(wide)}`}>{children}</View>
      )}
      {footer ? (
        <View className="border-t border-line">
          <View className={`px-4 py-3 ${column()}`}>
            <ButtonRow>{footer}</ButtonRow>
          </View>
        </View>
      ) : null}
    </View>
  );
}

interface PageProps extends PageHeaderProps, PageBodyProps {
  /** The content ends in a tab bar, which keeps clear of the home bar by itself. */
  tabbed?: boolean;
}

export function Page({ children, footer, scroll, scrollRef, tabbed, ...header }: PageProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: tabbed ? 0 : bottom, paddingLeft: left }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <PageHeader {...header} />
        <PageBody footer={footer} scroll={scroll} scrollRef={scrollRef} wide={header.wide}>
          {children}
        </PageBody>
      </KeyboardAvoidingView>
    </View>
  );
}
