import type { OrderLine } from '@dental/core/api/orders';
import { fromDecimal } from '@dental/core/money';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { PanelRow } from '@/components/ui/Panel';
import { showToast } from '@/components/ui/toast';
import type { Shorts, useSetShorts } from '@/data/counter';
import { useStock } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { UnitsRow } from './UnitsRow';

export interface ShortFormProps {
  line: OrderLine;
  shorts: ReturnType<typeof useSetShorts>;
  onDone: () => void;
}

export function ShortForm({ line, shorts, onDone }: ShortFormProps): ReactElement {
  const { t, price } = useLocale();
  const { variantId, qty } = line;
  const from: Shorts = { missing: line.missingQty, declined: line.declinedQty };
  // Only what was touched here is kept, so that saving doesn't undo a colleague's change to the other number.
  const [edits, setEdits] = useState<Partial<Shorts>>({});
  const to = { ...from, ...edits };
  const [wantsOffSale, setWantsOffSale] = useState(false);
  const [problem, setProblem] = useState<string>();
  const onSale = useStock(variantId) ?? 0;
  const offersOffSale = to.missing > 0 && onSale > 0;
  const left = Math.max(0, qty - to.missing - to.declined);

  function undo(): void {
    shorts.mutate({ variantId, from: to, to: from }, { onError: (error) => showToast(error.message) });
  }

  function save(): void {
    const offSale = offersOffSale && wantsOffSale;
    shorts.mutate(
      { variantId, from, to, offSale },
      {
        onError: (error) => setProblem(error.message),
        onSuccess: () => {
          onDone();
          // Stock that was taken off sale comes back only by a count, so an undo would promise too much.
          if (offSale) showToast(t('counter.takenOffSale'));
          else showToast(t('counter.shortSaved'), { label: t('common.undo'), onPress: undo });
        },
      },
    );
  }

  return (
    <>
      <UnitsRow
        name={t('counter.missing')}
        hint={t('counter.missingHint')}
        min={0}
        max={qty - to.declined}
        value={to.missing}
        onChange={(missing) => setEdits({ ...edits, missing })}
      />
      <UnitsRow
        name={t('counter.declined')}
        hint={t('counter.declinedHint')}
        min={0}
        max={qty - to.missing}
        value={to.declined}
        onChange={(declined) => setEdits({ ...edits, declined })}
      />
      {left > 1 && (
        <Button
          compact
          look="outline"
          label={t('counter.allMissing')}
          onPress={() => setEdits({ ...edits, missing: qty - to.declined })}
        />
      )}
      {offersOffSale && (
        <Checkbox
          label={t('counter.offSale', { units: onSale })}
          checked={wantsOffSale}
          onChange={setWantsOffSale}
        />
      )}
      <PanelRow
        isTotal
        label={t('counter.leftInBag', { left, all: qty })}
        value={price(fromDecimal(line.priceSnapshot) * left)}
      />
      {problem && <Notice kind="error" message={problem} />}
      <Button label={t('common.save')} busy={shorts.isPending} onPress={save} />
    </>
  );
}
