import type { CounterOrder } from '@dental/core/api/counter';
import { isUnlikelyChange, workOutCash, type CashForm } from '@dental/core/counter/cash';
import { linesToPack } from '@dental/core/counter/packing';
import { leftToRight } from '@dental/core/language';
import { fromDecimal, toDecimal, type Piastres } from '@dental/core/money';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Settling } from '@/components/ui/Settling';
import { Sheet } from '@/components/ui/Sheet';
import { isRefusal } from '@/data/api-error';
import { statusCall, useOrderAction } from '@/data/counter';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { NeedsServer } from '../NeedsServer';
import { BagChanges } from './BagChanges';
import { CashFields } from './CashFields';
import { Figure } from './Figure';
import { OtherBags } from './OtherBags';

interface CashSheetProps {
  order: CounterOrder;
  /** Called before the server answers, since the handover may go through and its answer be lost. */
  onConfirm: (change: Piastres) => void;
  onClose: () => void;
}

export function CashSheet({ order, onConfirm, onClose }: CashSheetProps): ReactElement {
  const { t, price, list } = useLocale();
  const collection = useOrderAction('PATCH /orders/:id/status');
  const [form, setForm] = useState<CashForm>({ handed: '', kept: null, note: '' });
  const [hasTried, setTried] = useState(false);
  const total = fromDecimal(order.totalEgp);
  const [firstTotal] = useState(total);
  const isEmpty = linesToPack(order.lines).length === 0;
  const cash = workOutCash(total, form);
  const looksMistyped = !cash.problem && isUnlikelyChange(cash.change);
  const isExplainedByTotal = total !== firstTotal && isRefusal(collection.error, 'line_changed');

  function confirm(): void {
    setTried(true);
    if (cash.problem || isEmpty || collection.isPending) return;
    const cashNote = form.kept === null ? undefined : form.note;
    onConfirm(cash.change);
    const call = statusCall(order, 'collected', { cashReceived: toDecimal(cash.kept), cashNote });
    collection.mutate(call, { onSuccess: feelSuccess });
  }

  /** A scanner presses Enter too, so it confirms only a believable sum that was typed. */
  function confirmTyped(): void {
    if (form.handed.trim() && !looksMistyped) confirm();
  }

  const footer = (
    <>
      <Figure label={t('counter.change')} value={cash.problem ? '–' : price(cash.change)} />
      {looksMistyped && <Notice kind="warning" message={t('counter.muchChange')} />}
      {total !== firstTotal && (
        <Notice
          kind="warning"
          message={t('counter.totalNow', { total: price(total), before: price(firstTotal) })}
        />
      )}
      {isEmpty && <Notice kind="error" message={t('counter.nothingLeft')} />}
      {collection.error && !isExplainedByTotal && <Notice kind="error" message={collection.error.message} />}
      <NeedsServer />
      <Settling isNew on={total}>
        <Button
          label={t('counter.collect')}
          disabled={isEmpty}
          busy={collection.isPending}
          onPress={confirm}
        />
      </Settling>
    </>
  );
  return (
    <Sheet
      title={list([leftToRight(order.code), order.customer?.name || t('counter.noName')])}
      onClose={onClose}
      footer={footer}
    >
      <OtherBags bags={order.otherBags} />
      <BagChanges order={order} />
      <Figure label={t('counter.due')} value={price(total)} />
      <CashFields
        total={total}
        form={form}
        onChange={setForm}
        problem={hasTried ? cash.problem : undefined}
        onEnter={confirmTyped}
      />
    </Sheet>
  );
}
