import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AwaitedForm } from '@/components/admin/FormScreen';
import { KitForm } from '@/components/admin/KitForm';
import { useAllKits } from '@/data/admin';
import { useLocale } from '@/i18n/use-locale';

export default function EditKitScreen(): ReactElement {
  const id = Number(useLocalSearchParams<{ id?: string }>().id);
  return (
    <AwaitedForm title={useLocale().t('admin.kits')} query={useAllKits()}>
      {({ kits }) => {
        const kit = kits.find((candidate) => candidate.id === id);
        return <KitForm key={kit?.id} kit={kit} />;
      }}
    </AwaitedForm>
  );
}
