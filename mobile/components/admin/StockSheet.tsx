import type { Variant } from '@dental/core/api/catalog';
import { MAX_UNITS, stockRoutes } from '@dental/core/api/stock';
import { parseWholeNumber } from '@dental/core/digits';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useChangeStock } from '@/data/admin';
import { useLocale } from '@/i18n/use-locale';

export type StockAction = 'receive' | 'count';

interface StockSheetProps {
  variant: Variant;
  action: StockAction;
  onClose: () => void;
}

export function StockSheet({ variant, action, onClose }: StockSheetProps): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const changeStock = useChangeStock();
  const { data: body } = stockRoutes['PUT /admin/stock'].body.safeParse({
    variantId: variant.id,
    [action === 'receive' ? 'received' : 'onHand']: parseWholeNumber(typed),
  });

  function submit(): void {
    setTried(true);
    if (!body || changeStock.isPending) return;
    changeStock.mutate(
      { body },
      {
        onSuccess: ({ onHand }) => {
          showToast(t('admin.stockSaved', { onHand }));
          onClose();
        },
      },
    );
  }

  const wrongNumber = t('admin.numberWrong', { least: action === 'receive' ? 1 : 0, most: MAX_UNITS });
  return (
    <Sheet title={`${t(`admin.${action}`)}: ${leftToRight(variant.label || variant.sku)}`} onClose={onClose}>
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
