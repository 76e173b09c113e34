import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { KitList } from '@/components/admin/KitList';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useAllKits } from '@/data/admin';
import { useLocale } from '@/i18n/use-locale';

export default function ManageKitsScreen(): ReactElement {
  const { t } = useLocale();
  const bar = (
    <BottomBar>
      <Button icon="add" label={t('admin.newKit')} onPress={() => router.push('/admin/edit-kit')} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={t('admin.kits')} back />} bar={bar}>
      <Loaded query={useAllKits()}>{({ kits }) => <KitList kits={kits} />}</Loaded>
    </Screen>
  );
}
