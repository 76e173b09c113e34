import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SearchPill } from '@/components/catalog/SearchPill';
import { Band } from '@/components/ui/Band';
import { Icon } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';

export function HomeBand(): ReactElement {
  const { t } = useLocale();
  const name = useProfile()?.name ?? '';
  return (
    <Band>
      <View className="flex-row items-center gap-2">
        <Icon name="person-circle" size={48} />
        <View className="flex-1">
          <Heading aria-level={1} numberOfLines={1}>
            {t('home.greeting', { name })}
          </Heading>
          <Text size="detail" tone="muted">
            {t('home.question')}
          </Text>
        </View>
      </View>
      <SearchPill />
    </Band>
  );
}
