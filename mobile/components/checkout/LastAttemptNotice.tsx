import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useLastAttempt } from '@/data/checkout';
import { useLocale } from '@/i18n/use-locale';
import { showPlaced } from './show-placed';

/** Finds out about an order whose reply never came: opens its pass, or says that it wasn't placed. */
export function LastAttemptNotice({ className }: { className?: string }): ReactElement | null {
  const { t } = useLocale();
  const state = useLastAttempt(showPlaced);
  if (state !== 'unanswered' && state !== 'lost') return null;
  return (
    <View className={className}>
      <Notice kind={state === 'lost' ? 'error' : 'warning'} message={t(`checkout.${state}`)} />
    </View>
  );
}
