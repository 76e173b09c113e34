import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { closeAttempt, useLastAttempt } from '@/data/checkout';
import { useLocale } from '@/i18n/use-locale';
import { showPlaced } from '@/components/orders/show-placed';

/** Finds out about an order whose reply never came: opens its pass, or says that it wasn't placed. */
export function LastAttemptNotice({ className }: { className?: string }): ReactElement | null {
  const { t } = useLocale();
  const state = useLastAttempt(showPlaced);
  if (state !== 'unanswered' && state !== 'lost') return null;
  return (
    <View className={className}>
      <Notice kind={state === 'lost' ? 'error' : 'warning'} message={t(`checkout.${state}`)}>
        {state === 'lost' && (
          <Button
            compact
            look="link"
            label={t('common.close')}
            onPress={closeAttempt}
            className="-my-2 self-end"
          />
        )}
      </Notice>
    </View>
  );
}
