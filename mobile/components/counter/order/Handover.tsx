import type { CounterOrder } from '@dental/core/api/counter';
import { linesToPack } from '@dental/core/counter/packing';
import type { Piastres } from '@dental/core/money';
import { useState, type ReactElement, type ReactNode } from 'react';
import { isOnline } from '@/data/connection';
import { useLocale } from '@/i18n/use-locale';
import { ActionBar } from '../ActionBar';
import { CashSheet } from './CashSheet';

interface HandoverProps {
  order: CounterOrder;
  startsOpen: boolean;
  onConfirm: (change: Piastres) => void;
  /** Shown in the bar, above its button. */
  children?: ReactNode;
}

/** The bar of a Ready order, and the cash sheet that it opens. */
export function Handover({ order, startsOpen, onConfirm, children }: HandoverProps): ReactElement {
  const { t } = useLocale();
  const isEmpty = linesToPack(order.lines).length === 0;
  const [isOpen, setOpen] = useState(startsOpen && !isEmpty && isOnline());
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
      {isOpen && <CashSheet order={order} onConfirm={onConfirm} onClose={() => setOpen(false)} />}
    </>
  );
}
