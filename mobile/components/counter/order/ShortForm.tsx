import type { OrderLine } from '@dental/core/api/orders';
import { fromDecimal } from '@dental/core/money';
import { unitsLeft } from '@dental/core/orders/lines';
import { useState, type ReactElement } from 'react';
import { tellAffected } from '@/components/orders/tell-affected';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { PanelRow } from '@/components/ui/Panel';
import { showToast } from '@/components/ui/toast';
import type { Shorts, useSetShorts } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { tellFailure } from '../tell';
import { UnitsRow } from '../UnitsRow';

export interface ShortFormProps {
  line: OrderLine;
  shorts: ReturnType<typeof useSetShorts>;
  onDone: () => void;
}

/** A number that the worker has changed, and what it was then. */
type Edits = Partial<Record<keyof Shorts, { from: number; to: number }>>;

export function ShortForm({ line, shorts, onDone }: ShortFormProps): ReactElement {
  const { t, price } = useLocale();
  const { qty } = line;
  const [edits, setEdits] = useState<Edits>({});
  const [wantsOffSale, setWantsOffSale] = useState(false);
  const [problem, setProblem] = useState<string>();
  // A colleague's change to either number shows at once, in place of any edit to that number.
  const isOvertaken = (field: keyof Shorts): boolean => (edits[field]?.from ?? line[field]) !== line[field];
  const valueOf = (field: keyof Shorts): number =>
    (isOvertaken(field) ? null : edits[field]?.to) ?? line[field];
  const edit = (field: keyof Shorts, to: number): void =>
    setEdits({ ...edits, [field]: { from: line[field], to } });
  const to: Shorts = { missingQty: valueOf('missingQty'), declinedQty: valueOf('declinedQty') };
  const hasCollided = (['missingQty', 'declinedQty'] as const).some(
    (field) => isOvertaken(field) && edits[field]?.to !== line[field],
  );
  const left = Math.max(0, unitsLeft({ qty, ...to }));

  function undo(): void {
    shorts.mutate({ line: { ...line, ...to }, to: line }, { onError: tellFailure });
  }

  function save(): void {
    const offSale = to.missingQty > 0 && wantsOffSale;
    shorts.mutate(
      { line, to, offSale },
      {
        onError: (error) => setProblem(error.message),
        onSuccess: (affectedOrders) => {
          onDone();
          // An empty shelf is recorded as a count, which an undo could not take back.
          if (offSale) showToast(t('counter.takenOffSale'));
          else showToast(t('counter.shortSaved'), { label: t('common.undo'), onPress: undo });
          tellAffected(affectedOrders);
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
        max={qty - to.declinedQty}
        value={to.missingQty}
        onChange={(missing) => edit('missingQty', missing)}
      />
      <UnitsRow
        name={t('counter.declined')}
        hint={t('counter.declinedHint')}
        min={0}
        max={qty - to.missingQty}
        value={to.declinedQty}
        onChange={(declined) => edit('declinedQty', declined)}
      />
      {left > 1 && (
        <Button
          compact
          look="outline"
          label={t('counter.allMissing')}
          onPress={() => edit('missingQty', qty - to.declinedQty)}
        />
      )}
      {to.missingQty > 0 && (
        <Checkbox label={t('counter.offSale')} checked={wantsOffSale} onChange={setWantsOffSale} />
      )}
      <PanelRow
        isTotal
        label={t('counter.leftInBag', { left, all: qty })}
        value={price(fromDecimal(line.priceSnapshot) * left)}
      />
      {hasCollided && <Notice kind="warning" message={t('counter.lineMoved')} />}
      {problem && <Notice kind="error" message={problem} />}
      <Button label={t('common.save')} busy={shorts.isPending} onPress={save} />
    </>
  );
}
