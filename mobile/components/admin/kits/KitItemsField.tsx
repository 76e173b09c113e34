import type { Catalog } from '@dental/core/catalog/catalog';
import type { Kind } from '@dental/core/kinds/kind';
import { MAX_LINES } from '@dental/core/orders/lines';
import { priceLines, type Priced } from '@dental/core/orders/pricing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { shortageOf } from '@/components/cart/line-words';
import { OfferLineCard } from '@/components/cart/OfferLineCard';
import { ProductPicker } from '@/components/search/ProductPicker';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { showToast } from '@/components/ui/toast';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import type { Form } from '../form/use-form';
import type { KitDraft } from './kit-draft';

interface ItemRowProps {
  line: Priced;
  onChange: (qty: number) => void;
  onRemove: () => void;
}

function ItemRow({ line, onChange, onRemove }: ItemRowProps): ReactElement {
  const locale = useLocale();
  const { product, available } = line;
  return (
    <OfferLineCard
      line={line}
      notes={[available !== undefined && { text: shortageOf(locale, line), tone: 'danger' }]}
      control={
        <Stepper name={locale.name(product)} value={line.qty} onChange={onChange} onRemove={onRemove} />
      }
    />
  );
}

export function KitItemsField({ form, catalog }: { form: Form<KitDraft>; catalog: Catalog }): ReactElement {
  const { t, name, list } = useLocale();
  const [isPicking, setPicking] = useState(false);
  const { items, missingKinds } = form.draft;
  const { lines } = priceLines(catalog, items, useStockLevels());
  const missing = missingKinds.flatMap((code): Kind | [] =>
    lines.some(({ product }) => product.item === code) ? [] : (catalog.kindByCode.get(code) ?? []),
  );

  function add(variantId: number): void {
    setPicking(false);
    if (items.some((item) => item.variantId === variantId)) showToast(t('admin.alreadyInKit'));
    else form.change({ items: [...items, { variantId, qty: 1 }] });
  }

  return (
    <View className="gap-gap">
      {missing.length > 0 && (
        <Notice kind="warning" message={t('admin.notSold', { kinds: list(missing.map(name)) })} />
      )}
      <Labelled
        label={t('common.items', { count: items.length })}
        error={form.isWrong('items') && t('admin.kitEmpty')}
      >
        <View className="gap-1">
          {lines.map((line) => {
            const { variantId } = line;
            return (
              <ItemRow
                key={variantId}
                line={line}
                onChange={(qty) =>
                  form.change({
                    items: items.map((old) => (old.variantId === variantId ? { variantId, qty } : old)),
                  })
                }
                onRemove={() => form.change({ items: items.filter((old) => old.variantId !== variantId) })}
              />
            );
          })}
        </View>
      </Labelled>
      <Button
        compact
        look="outline"
        icon="add"
        label={t('admin.addItem')}
        disabled={items.length >= MAX_LINES}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <ProductPicker
          title={t('admin.addItem')}
          onPick={({ variant }) => add(variant.id)}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
