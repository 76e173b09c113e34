import type { OrderLine } from '@dental/core/api/orders';
import type { Offer } from '@dental/core/catalog/catalog';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { showToast } from '@/components/ui/toast';
import { useOrderAction } from '@/data/counter';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { unitsToPack } from './lines';
import { UnitsRow } from './UnitsRow';

interface SwapFormProps {
  orderId: string;
  line: OrderLine;
  choices: Offer[];
  onDone: () => void;
}

export function SwapForm({ orderId, line, choices, onDone }: SwapFormProps): ReactElement {
  const { t } = useLocale();
  const stock = useStockLevels();
  const swap = useOrderAction('POST /orders/:id/swap');
  const [toVariantId, setToVariantId] = useState<number>();
  const [qty, setQty] = useState(unitsToPack(line));
  const [problem, setProblem] = useState<string>();

  function save(): void {
    if (toVariantId === undefined) return setProblem(t('counter.swapChoose'));
    // Swapping every unit removes the line and with it this form, so the outcome is awaited rather than subscribed to.
    swap
      .mutateAsync({
        params: { id: orderId },
        body: { variantId: line.variantId, toVariantId, qty, lineQty: line.qty },
      })
      .then(
        () => {
          onDone();
          showToast(t('counter.swapSaved'));
        },
        (error: Error) => setProblem(error.message),
      );
  }

  return (
    <>
      <Labelled label={t('counter.swapTo')} error={problem}>
        <Choices label={t('counter.swapTo')}>
          {choices.map(({ variant: { id, label } }) => (
            <Choice
              key={id}
              label={leftToRight(label)}
              detail={t('counter.inStock', { units: stock[id] ?? 0 })}
              disabled={!stock[id]}
              selected={id === toVariantId}
              onPress={() => setToVariantId(id)}
            />
          ))}
        </Choices>
      </Labelled>
      {unitsToPack(line) > 1 && (
        <UnitsRow
          name={t('counter.swapUnits')}
          hint={t('counter.swapHint')}
          max={unitsToPack(line)}
          value={qty}
          onChange={setQty}
        />
      )}
      <Button label={t('counter.swap')} busy={swap.isPending} onPress={save} />
    </>
  );
}
