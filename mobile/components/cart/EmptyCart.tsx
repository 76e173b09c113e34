import type { ReactElement } from 'react';
import { EmptyPage } from '@/components/ui/states';
import { useLocale } from '@/i18n/use-locale';
import { goToTab } from './go-to-tab';

export function EmptyCart(): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyPage
      icon="cart"
      title={t('cart.empty')}
      message={t('cart.emptyHelp')}
      action={{ label: t('cart.browseKits'), onPress: () => goToTab('/kits') }}
    />
  );
}
