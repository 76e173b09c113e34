import type { Sent } from '@dental/core/api/contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { useOrdersToPack } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { packingSlip } from './packing-slip';
import { usePrint } from './use-print';

/** One print job with a slip for every bag of a day or a slot. */
export function PrintSlipsButton({ query }: Sent<'GET /queue/slips'>): ReactElement {
  const locale = useLocale();
  const print = usePrint();
  const reading = useOrdersToPack();

  function printAll(): void {
    reading.mutate(query, {
      onSuccess: (orders) => print((catalog) => orders.map((order) => packingSlip(locale, catalog, order))),
      onError: (error) => showToast(error.message),
    });
  }

  return (
    <Button
      compact
      look="outline"
      icon="receipt-outline"
      label={locale.t('counter.printSlips')}
      busy={reading.isPending}
      onPress={printAll}
    />
  );
}
