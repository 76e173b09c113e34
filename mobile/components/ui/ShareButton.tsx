import type { ReactElement } from 'react';
import { shareText } from '@/device/share';
import { useLocale } from '@/i18n/use-locale';
import { IconButton } from './IconButton';
import { showToast } from './toast';

interface ShareButtonProps {
  label: string;
  text: () => string;
  className?: string;
}

export function ShareButton({ text, ...button }: ShareButtonProps): ReactElement {
  const { t } = useLocale();
  function share(): void {
    shareText(text()).then(
      (outcome) => outcome === 'copied' && showToast(t('common.copied')),
      () => showToast(t('common.shareFailed')),
    );
  }
  return <IconButton icon="share-social-outline" onPress={share} {...button} />;
}
