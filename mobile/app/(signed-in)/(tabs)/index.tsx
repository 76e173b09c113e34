import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WithCatalog } from '@/components/catalog/WithCatalog';
import { YearKitBanner } from '@/components/kits/KitBanner';
import { Band } from '@/components/ui/Band';
import { Icon } from '@/components/ui/Icon';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';

export default function HomeScreen(): ReactElement {
  const { t } = useLocale();
  const name = useProfile()?.name ?? '';
  const band = (
    <Band>
      <View className="flex-row items-center gap-2">
        <Icon name="person-circle" size={48} />
        <Heading numberOfLines={1} className="flex-1">
          {t('home.greeting', { name })}
        </Heading>
      </View>
    </Band>
  );
  return (
    <Screen band={band}>
      <WithCatalog>
        {(catalog) => (
          <ScrollBody>
            <YearKitBanner catalog={catalog} />
          </ScrollBody>
        )}
      </WithCatalog>
    </Screen>
  );
}
