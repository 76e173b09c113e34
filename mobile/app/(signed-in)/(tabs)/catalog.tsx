import type { ReactElement } from 'react';
import { TitleBand } from '@/components/ui/Band';
import { useLocale } from '@/i18n/use-locale';

export default function CatalogScreen(): ReactElement {
  return <TitleBand title={useLocale().t('tabs.catalog')} />;
}
