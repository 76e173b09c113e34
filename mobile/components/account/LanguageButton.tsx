import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { chooseLanguage } from '@/data/account';
import { useLocale } from '@/i18n/use-locale';

export function LanguageButton(): ReactElement {
  const { t, isRtl } = useLocale();
  return (
    <Button
      compact
      look="outline"
      icon="language"
      label={t('account.otherLanguage')}
      onPress={() => void chooseLanguage(isRtl ? 'en' : 'ar')}
    />
  );
}
