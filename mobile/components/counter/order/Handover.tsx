import type { Order } from '@dental/core/api/orders';
import { workOutCash, type CashForm } from '@dental/core/counter/cash';
import { leftToRight } from '@dental/core/language';
import { fromDecimal, toDecimal } from '@dental/core/money';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useOrderAction } from '@/data/counter';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';
import { CashFields } from './CashFields';
import { linesToPack } from './lines';

/** The bar of a Ready order, and the cash sheet that it opens. */
export function Handover({ order, startsOpen }: { order: Order; startsOpen: boolean }): ReactElement {
  const { t, price, list } = useLocale();
  const collection = useOrderAction('PATCH /orders/:id/status');
  const isEmpty = linesToPack(order).length === 0;
  const [isOpen, setOpen] = useState(startsOpen && !isEmpty);
  const [form, setForm] = useState<CashForm>({ handed: '', kept: null, note: '' });
  const [hasTried, setTried] = useState(false);
  const total = fromDecimal(order.totalEgp);
  const cash = workOutCash(total, form);

  function confirm(): void {
    setTried(true);
    if (cash.problem) return;
    const cashNote = form.kept === null ? undefined : form.note;
    // Success takes this component off the screen, so the outcome is awaited rather than subscribed to.
    collection
      .mutateAsync({
        params: { id: order.id },
        body: { status: 'collected', cashReceived: toDecimal(cash.kept), cashNote },
      })
      .then(
        () => {
          feelSuccess();
          showToast(
            cash.change > 0
              ? t('counter.collectedWithChange', { change: price(cash.change) })
              : t('counter.collected'),
          );
        },
        // The sheet shows the failure, unless a colleague has ended the order and the sheet has gone.
        (error: Error) => showToast(error.message),
      );
  }

  return (
    <>
      <ActionBar
        icon="cash"
        label={t('counter.cash')}
        disabled={isEmpty}
        problem={isEmpty && t('counter.nothingLeft')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={list([leftToRight(order.code), order.customer?.name || t('counter.noName')])}
          onClose={() => setOpen(false)}
        >
          <CashFields
            total={total}
            form={form}
            onChange={setForm}
            problem={hasTried ? cash.problem : undefined}
            change={cash.problem ? null : cash.change}
          />
          {collection.error && <Notice kind="error" message={collection.error.message} />}
          <Button label={t('counter.collect')} busy={collection.isPending} onPress={confirm} />
        </Sheet>
      )}
    </>
  );
}
