import { showToast } from '@/components/ui/toast';
import { keepAppOffline } from '@/device/offline-app';
import { currentLocale } from '@/i18n/use-locale';

export function keepAppCurrent(): void {
  keepAppOffline((update) => {
    const { t } = currentLocale();
    showToast(t('home.newRelease'), { label: t('home.update'), onPress: update });
  });
}
