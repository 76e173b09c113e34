import type { Order } from '@dental/core/api/orders';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { statusCall, useOrderAction } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { NoteField } from '../fields';
import { NeedsServer } from '../NeedsServer';

export function CancelOrder({ order }: { order: Order }): ReactElement {
  const { t } = useLocale();
  const change = useOrderAction('PATCH /orders/:id/status');
  const [isAsking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  return (
    <>
      <Button look="dangerLink" label={t('counter.cancel')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title={t('counter.cancel')} onClose={() => setAsking(false)}>
          <NeedsServer />
          <NoteField
            multiline
            label={t('counter.reason')}
            hint={t('counter.reasonHint')}
            value={reason}
            onChangeText={setReason}
            error={change.error?.message}
          />
          <Button
            look="danger"
            label={t('counter.cancelAndTell')}
            disabled={!reason.trim()}
            busy={change.isPending}
            onPress={() => change.mutate(statusCall(order, 'cancelled', { reason }))}
          />
        </Sheet>
      )}
    </>
  );
}
