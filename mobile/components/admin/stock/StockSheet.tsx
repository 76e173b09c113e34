import type { Variant } from '@dental/core/api/catalog';
import { MAX_UNITS, stockRoutes } from '@dental/core/api/stock';
import { parseWholeNumber } from '@dental/core/digits';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { tellAffected } from '@/components/orders/tell-affected';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useChangeStock } from '@/data/admin';
import { isRefusal } from '@/data/api-error';
import { useLocale } from '@/i18n/use-locale';

export type StockAction = 'receive' | 'count';

interface StockSheetProps {
  variant: Variant;
  action: StockAction;
  onHand: number;
  onClose: () => void;
}

export function StockSheet({ variant, action, onHand, onClose }: StockSheetProps): ReactElement {
  const { t, label } = useLocale();
  // A count replaces what was on hand when the manager began it, or when they were last told that it had moved.
  const [seenOnHand, setSeenOnHand] = useState(onHand);
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const changeStock = useChangeStock();
  const units = parseWholeNumber(typed);
  const { data: body } = stockRoutes['PUT /admin/stock'].body.safeParse({
    variantId: variant.id,
    ...(action === 'receive' ? { received: units } : { onHand: units, seenOnHand }),
  });

  function submit(): void {
    setTried(true);
    if (!body) return;
    changeStock.mutate(
      { body },
      {
        onSuccess: (level) => {
          showToast(t('admin.stockSaved', { onHand: level.onHand }));
          onClose();
          tellAffected(level.affectedOrders);
        },
        onError: (error) => isRefusal(error, 'stock_moved') && setSeenOnHand(error.body.onHand),
      },
    );
  }

  const wrongNumber = t('admin.numberWrong', { least: action === 'receive' ? 1 : 0, most: MAX_UNITS });
  return (
    <Sheet
      title={`${t(`admin.${action}`)}: ${label(variant.label) || leftToRight(variant.sku)}`}
      onClose={onClose}
    >
      <Field
        label={t(`admin.${action}Units`)}
        hint={t(`admin.${action}Hint`)}
        leftToRight
        autoFocus
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={hasTried && !body ? wrongNumber : changeStock.error?.message}
      />
      <Button label={t('common.save')} busy={changeStock.isPending} onPress={submit} />
    </Sheet>
  );
}
