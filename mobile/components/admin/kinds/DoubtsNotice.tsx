import { needsKind } from '@dental/core/admin/find-products';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';

export function DoubtsNotice(): ReactElement | null {
  const { t } = useLocale();
  const products = useCatalog()?.products.filter(needsKind).length;
  if (!products) return null;
  return (
    <Notice message={t('admin.doubtCount', { products })}>
      <Button compact look="outline" label={t('admin.doubts')} onPress={() => router.push('/admin/kinds')} />
    </Notice>
  );
}
