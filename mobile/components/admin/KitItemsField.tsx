import type { KitInput } from '@dental/core/api/admin';
import type { Catalog } from '@dental/core/catalog/catalog';
import { MAX_LINES } from '@dental/core/orders/lines';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';
import { ProductPicker } from '@/components/search/ProductPicker';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useLocale } from '@/i18n/use-locale';
import type { Form } from './use-form';

export function KitItemsField({ form, catalog }: { form: Form<KitInput>; catalog: Catalog }): ReactElement {
  const { t, name, price } = useLocale();
  const [isPicking, setPicking] = useState(false);
  const { items } = form.draft;

  function add(variantId: number): void {
    setPicking(false);
    if (items.some((item) => item.variantId === variantId)) showToast(t('admin.alreadyInKit'));
    else form.change({ items: [...items, { variantId, qty: 1 }] });
  }

  return (
    <View className="gap-gap">
      <Labelled
        label={t('common.items', { count: items.length })}
        error={form.isWrong('items') && t('admin.kitEmpty')}
      >
        <Button
          compact
          look="outline"
          icon="add"
          label={t('admin.addItem')}
          disabled={items.length >= MAX_LINES}
          onPress={() => setPicking(true)}
        />
      </Labelled>
      {items.map((item) => {
        const offer = catalog.offerByVariantId.get(item.variantId);
        if (!offer) return null;
        return (
          <Card key={item.variantId}>
            <OfferSummary product={offer.product} variant={offer.variant} />
            <View className="flex-row items-center justify-between gap-2">
              <Stepper
                name={name(offer.product)}
                value={item.qty}
                onChange={(qty) =>
                  form.change({ items: items.map((old) => (old === item ? { ...old, qty } : old)) })
                }
                onRemove={() => form.change({ items: items.filter((old) => old !== item) })}
              />
              {offer.onSale ? (
                <Text bold>{price(offer.price * item.qty)}</Text>
              ) : (
                <Pill color="muted" label={t('admin.inactive')} />
              )}
            </View>
          </Card>
        );
      })}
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
