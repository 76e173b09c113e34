import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KitList } from '@/components/admin/kits/KitList';
import { WithCatalog } from '@/components/products/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useAllKits } from '@/data/admin-kits';
import { useLocale } from '@/i18n/use-locale';

export default function ManageKitsScreen(): ReactElement {
  const { t } = useLocale();
  const query = useAllKits();
  const bar = (
    <BottomBar>
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="outline"
          label={t('admin.newKit')}
          onPress={() => router.push('/admin/edit-kit')}
          className="grow"
        />
        <Button
          icon="clipboard"
          label={t('admin.kitFromList')}
          onPress={() => router.push('/admin/kit-from-list')}
          className="grow"
        />
      </View>
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={t('admin.kits')} back />} bar={bar}>
      <WithCatalog>
        {(catalog) => (
          <Loaded query={query}>{({ kits }) => <KitList catalog={catalog} kits={kits} />}</Loaded>
        )}
      </WithCatalog>
    </Screen>
  );
}
