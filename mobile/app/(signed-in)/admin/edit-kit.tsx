import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AwaitedForm } from '@/components/admin/form/FormScreen';
import { KitForm } from '@/components/admin/kits/KitForm';
import { useAllKits, useKitOffers } from '@/data/admin-kits';
import { useLocale } from '@/i18n/use-locale';

function OfferedKitForm({ year }: { year: number }): ReactElement {
  return (
    <AwaitedForm title={useLocale().t('admin.kits')} query={useKitOffers()}>
      {({ offers }) => <KitForm start={offers.find(({ studyYear }) => studyYear === year)} />}
    </AwaitedForm>
  );
}

function StoredKitForm({ id, isCopy }: { id: number; isCopy: boolean }): ReactElement {
  return (
    <AwaitedForm title={useLocale().t('admin.kits')} query={useAllKits()}>
      {({ kits }) => {
        const kit = kits.find((candidate) => candidate.id === id);
        return <KitForm key={kit?.id} start={kit} stored={isCopy ? undefined : kit} />;
      }}
    </AwaitedForm>
  );
}

/** Edits the kit `id`, or makes one: from the kit `copy`, from the offer for a `year`, or from nothing. */
export default function EditKitScreen(): ReactElement {
  const { id, copy, year } = useLocalSearchParams<{ id?: string; copy?: string; year?: string }>();
  if (year) return <OfferedKitForm year={Number(year)} />;
  return (id ?? copy) ? <StoredKitForm id={Number(id ?? copy)} isCopy={!id} /> : <KitForm />;
}
