import { toSharedText } from '@dental/core/list-reading/shared-text';
import type { Line } from '@dental/core/orders/lines';
import type { ReactElement } from 'react';
import { ShareButton } from '@/components/ui/ShareButton';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';

/** Shares a cart or a list as text, which pastes back as the same lines. */
export function ShareLinesButton({
  title,
  lines,
}: {
  title: string;
  lines: readonly Line[];
}): ReactElement | null {
  const { t, language } = useLocale();
  const catalog = useCatalog();
  if (!catalog) return null;
  return (
    <ShareButton label={t('common.shareLines')} text={() => toSharedText(catalog, title, lines, language)} />
  );
}
