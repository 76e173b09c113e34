import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '@/i18n/use-locale';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The tinted strip at the top of every screen. */
export function Band({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="border-b border-line bg-band" style={{ paddingTop: useSafeAreaInsets().top }}>
      <Column className="gap-2 px-gutter py-2">{children}</Column>
    </View>
  );
}

export function goBack(): void {
  // A screen opened from a link has nothing behind it.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
  return (
    <IconButton icon="arrow-back" label={useLocale().t('common.back')} onPress={onPress} className="-ms-3" />
  );
}

interface TitleBandProps {
  title: string;
  /** Inner screens have a back arrow, tabs don't. A function replaces plain going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  /** Shown under the title, as the search pill is. */
  children?: ReactNode;
}

export function TitleBand({ title, back, actions, children }: TitleBandProps): ReactElement {
  return (
    <Band>
      <View className="min-h-touch flex-row items-center gap-1">
        {back && <BackButton onPress={back === true ? undefined : back} />}
        <Text
          role="heading"
          aria-level={1}
          size="title"
          tone={back ? 'ink' : 'deep'}
          numberOfLines={2}
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </Band>
  );
}
