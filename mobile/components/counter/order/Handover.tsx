import type { Order } from '@dental/core/api/orders';
import { isUnlikelyChange, workOutCash, type CashForm } from '@dental/core/counter/cash';
import { leftToRight } from '@dental/core/language';
import { fromDecimal, toDecimal, type Piastres } from '@dental/core/money';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Settling } from '@/components/ui/Settling';
import { Sheet } from '@/components/ui/Sheet';
import { useOrderAction } from '@/data/counter';
import { feelSuccess } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';
import { itemName, shortsText } from '../wording';
import { CashFields } from './CashFields';
import { Figure } from './Figure';
import { linesToPack } from './lines';

interface HandoverProps {
  order: Order;
  startsOpen: boolean;
  /** Called before the server answers, since the handover may go through and its answer be lost. */
  onConfirm: (change: Piastres) => void;
  /** Shown in the bar, above its button. */
  children?: ReactNode;
}

/** The bar of a Ready order, and the cash sheet that it opens. */
export function Handover({ order, startsOpen, onConfirm, children }: HandoverProps): ReactElement {
  const locale = useLocale();
  const { t, price, list } = locale;
  const collection = useOrderAction('PATCH /orders/:id/status');
  const isEmpty = linesToPack(order).length === 0;
  const [isOpen, setOpen] = useState(startsOpen && !isEmpty);
  const [form, setForm] = useState<CashForm>({ handed: '', kept: null, note: '' });
  const [hasTried, setTried] = useState(false);
  const total = fromDecimal(order.totalEgp);
  const cash = workOutCash(total, form);
  const looksMistyped = !cash.problem && isUnlikelyChange(cash.change);
  const shorts = order.lines
    .filter((line) => line.shortQty > 0)
    .map((line) => list([itemName(locale, line), shortsText(locale, line)]));

  function confirm(): void {
    setTried(true);
    if (cash.problem || collection.isPending) return;
    const cashNote = form.kept === null ? undefined : form.note;
    onConfirm(cash.change);
    collection.mutate(
      {
        params: { id: order.id },
        body: { status: 'collected', cashReceived: toDecimal(cash.kept), cashNote },
      },
      { onSuccess: feelSuccess },
    );
  }

  /** A scanner presses Enter too, so it confirms only a believable sum that was typed. */
  function confirmTyped(): void {
    if (form.handed.trim() && !looksMistyped) confirm();
  }

  return (
    <>
      <ActionBar
        icon="cash"
        label={t('counter.cash')}
        disabled={isEmpty}
        problem={isEmpty && t('counter.nothingLeft')}
        onPress={() => setOpen(true)}
      >
        {children}
      </ActionBar>
      {isOpen && (
        <Sheet
          title={list([leftToRight(order.code), order.customer?.name || t('counter.noName')])}
          onClose={() => setOpen(false)}
        >
          {shorts.length > 0 && (
            <Notice kind="warning" message={[t('counter.notInBag'), ...shorts].join('\n')} />
          )}
          <Figure label={t('counter.due')} value={price(total)} />
          <CashFields
            total={total}
            form={form}
            onChange={setForm}
            problem={hasTried ? cash.problem : undefined}
            onEnter={confirmTyped}
          />
          <Figure label={t('counter.change')} value={cash.problem ? '–' : price(cash.change)} />
          {looksMistyped && <Notice kind="warning" message={t('counter.muchChange')} />}
          {collection.error && <Notice kind="error" message={collection.error.message} />}
          <Settling isNew on={total}>
            <Button label={t('counter.collect')} busy={collection.isPending} onPress={confirm} />
          </Settling>
        </Sheet>
      )}
    </>
  );
}
