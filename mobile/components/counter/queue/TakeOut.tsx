import { TAKE_OUT_CAUSES, type TakeOutCause } from '@dental/core/api/stock';
import { useState, type ReactElement } from 'react';
import { tellAffected } from '@/components/orders/tell-affected';
import { Button } from '@/components/ui/Button';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { useTakeOut } from '@/data/counter';
import { useLocale } from '@/i18n/use-locale';
import { ItemSheet } from '../ItemSheet';
import { UnitsRow } from '../UnitsRow';

const MOST_UNITS = 999;

function TakeOutForm({ variantId, onDone }: { variantId: number; onDone: () => void }): ReactElement {
  const { t } = useLocale();
  const takeOut = useTakeOut();
  const [qty, setQty] = useState(1);
  const [cause, setCause] = useState<TakeOutCause>('sold');

  function save(): void {
    takeOut.mutate(
      { body: { variantId, qty, cause } },
      {
        onSuccess: ({ stock, affectedOrders }) => {
          onDone();
          showToast(t('goods.takenOut', { units: qty, left: stock }));
          tellAffected(affectedOrders);
        },
      },
    );
  }

  return (
    <>
      <UnitsRow name={t('goods.units')} max={MOST_UNITS} value={qty} onChange={setQty} />
      <Labelled label={t('counter.reason')}>
        <Choices label={t('counter.reason')}>
          {TAKE_OUT_CAUSES.map((value) => (
            <Choice
              key={value}
              className="grow"
              label={t(`goods.cause_${value}`)}
              selected={value === cause}
              onPress={() => setCause(value)}
            />
          ))}
        </Choices>
      </Labelled>
      {takeOut.error && <Notice kind="error" message={takeOut.error.message} />}
      <Button label={t('goods.takeOutConfirm')} busy={takeOut.isPending} onPress={save} />
    </>
  );
}

/** For units that leave the shelves without an order. */
export function TakeOut({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <ItemSheet title={useLocale().t('goods.takeOut')} onClose={onClose}>
      {({ variant }) => <TakeOutForm variantId={variant.id} onDone={onClose} />}
    </ItemSheet>
  );
}
