import type { Kit } from '@dental/core/api/catalog';
import type { ReactElement } from 'react';
import { ShareButton } from '@/components/ui/ShareButton';
import { SERVER_URL } from '@/data/server-address';
import { useLocale } from '@/i18n/use-locale';

/** The link is the web app's, so that it opens for a classmate who has installed nothing. */
export function ShareKitButton({ kit }: { kit: Kit }): ReactElement {
  const { t, pick } = useLocale();
  const text = (): string => `${pick(kit.titleAr, kit.titleEn)}\n${SERVER_URL}/app/kit/${kit.id}`;
  return <ShareButton label={t('common.shareKit')} text={text} className="-me-3" />;
}
