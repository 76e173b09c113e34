import { cashChange } from '@dental/core/api/counter';
import type { Order } from '@dental/core/api/orders';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PanelRow } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { useOrderAction } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { AmountField, NoteField } from '../fields';

const BLANK = { cashReceived: '', note: '' };

export function CorrectCash({ order }: { order: Order }): ReactElement {
  const { t, price } = useLocale();
  const correction = useOrderAction('POST /orders/:id/cash');
  const [isAsking, setAsking] = useState(false);
  const [body, setBody] = useState(BLANK);
  const [wrongFields, setWrongFields] = useState<PropertyKey[]>([]);

  function save(): void {
    const issues = cashChange.safeParse(body).error?.issues ?? [];
    setWrongFields(issues.flatMap((issue) => issue.path));
    if (issues.length > 0) return;
    const onSuccess = (): void => {
      setAsking(false);
      setBody(BLANK);
    };
    correction.mutate({ params: { id: order.id }, body }, { onSuccess });
  }

  return (
    <>
      <Button
        look="outline"
        icon="cash-outline"
        label={t('counter.correct')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Sheet title={t('counter.correct')} onClose={() => setAsking(false)}>
          <PanelRow label={t('counter.recorded')} value={price(order.cashReceived ?? 0)} />
          <AmountField
            label={t('counter.rightAmount')}
            value={body.cashReceived}
            onChangeText={(cashReceived) => setBody({ ...body, cashReceived })}
            error={wrongFields.includes('cashReceived') && t('counter.badAmount')}
          />
          <NoteField
            label={t('counter.note')}
            hint={t('counter.correctHint')}
            value={body.note}
            onChangeText={(note) => setBody({ ...body, note })}
            error={wrongFields.includes('note') && t('counter.noteNeeded')}
          />
          {correction.error && <Notice kind="error" message={correction.error.message} />}
          <Button label={t('common.save')} busy={correction.isPending} onPress={save} />
        </Sheet>
      )}
    </>
  );
}
