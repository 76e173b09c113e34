import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

export const PILL = 'min-h-[48px] flex-row items-center gap-2 rounded-full border bg-page ps-4';

/** Looks like the search field, and opens the screen that has it. */
export function SearchPill(): ReactElement {
  const { t } = useLocale();
  return (
    <Tappable
      role="button"
      onPress={() => router.push('/search')}
      className={`${PILL} border-line pe-4 active:opacity-70`}
    >
      <Icon name="search" size={20} />
      <Text tone="muted" numberOfLines={1} className="flex-1">
        {t('search.placeholder')}
      </Text>
    </Tappable>
  );
}
