import { PUBLIC_PAGES, publicPagePath } from '@dental/core/public-pages';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SERVER_URL } from '@/data/server-address';
import { useLocale } from '@/i18n/use-locale';

const LABELS = { privacy: 'profile.privacy', 'delete-account': 'profile.aboutDeleting' } as const;

export function PublicPageLinks(): ReactElement {
  const { t, language } = useLocale();
  return (
    <View className="flex-row flex-wrap justify-center">
      {PUBLIC_PAGES.map((page) => (
        <Tappable
          key={page}
          role="link"
          onPress={() => void Linking.openURL(SERVER_URL + publicPagePath(page, language))}
          className="min-h-touch justify-center px-gap active:opacity-60"
        >
          <Text size="detail" tone="muted" className="underline">
            {t(LABELS[page])}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
