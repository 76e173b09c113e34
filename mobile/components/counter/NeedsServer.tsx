import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/data/connection';
import { useLocale } from '@/i18n/use-locale';

/** For a sheet, which covers the offline banner. */
export function NeedsServer(): ReactElement | null {
  const { t } = useLocale();
  return useOnline() ? null : <Notice kind="warning" message={t('counter.needsServer')} />;
}
