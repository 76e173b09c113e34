import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import type { Priced } from '@dental/core/orders/pricing';
import { findSubstitute } from '@dental/core/orders/substitutes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openProduct } from '@/components/products/links';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCartLines } from '@/data/cart';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { brandOrName, lineName, shortageOf } from './line-words';
import { useCartEdits } from './use-cart-edits';

function Substitute({ line, offer }: { line: Priced; offer: Offer }): ReactElement {
  const locale = useLocale();
  const { t, price } = locale;
  const { substitute } = useCartEdits();
  const brand = brandOrName(locale, offer.product);
  const difference = (offer.price - line.price) * line.qty;
  return (
    <View className="my-1 flex-row items-center gap-2 rounded-box bg-page px-2 py-1">
      <View className="flex-1">
        <Text size="detail" bold>
          {offer.product.brand ? t('cart.substitute', { brand }) : t('cart.unbrandedSubstitute')}
        </Text>
        <Text size="caption" tone="muted">
          {lineName(locale, offer)}
        </Text>
        <Text size="detail" bold tone={difference > 0 ? 'warning' : 'success'}>
          {difference === 0
            ? t('cart.samePrice')
            : t(difference > 0 ? 'cart.dearer' : 'cart.cheaper', { price: price(Math.abs(difference)) })}
        </Text>
      </View>
      <Button
        compact
        label={t('cart.swap')}
        spokenLabel={t('cart.swapFor', { brand })}
        onPress={() => substitute(line, offer)}
      />
    </View>
  );
}

/** What is available of a blocked line, and each way to clear it. */
export function ShortageHelp({ catalog, line }: { catalog: Catalog; line: Priced }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const edits = useCartEdits();
  const substitute = findSubstitute(catalog, line, useCartLines(), useStockLevels());
  const { available } = line;
  return (
    <View className="rounded-box bg-warning-tint px-2 py-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Icon name="warning" size={20} color="warning" />
        <Text role="alert" size="detail" className="shrink grow">
          {shortageOf(locale, line)}
        </Text>
        <Button
          compact
          look="outline"
          label={available ? t('cart.reduceTo', { available }) : t('cart.remove')}
          onPress={() => (available ? edits.reduce([line]) : edits.remove([line]))}
        />
      </View>
      {substitute ? (
        <Substitute line={line} offer={substitute} />
      ) : (
        line.product.active && (
          <Button
            compact
            look="link"
            label={t('cart.otherOptions')}
            onPress={() => openProduct(line)}
            className="self-end"
          />
        )
      )}
    </View>
  );
}
