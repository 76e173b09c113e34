import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { leftToRight } from '@dental/core/language';
import type { Priced } from '@dental/core/orders/pricing';
import { findSubstitute } from '@dental/core/orders/substitutes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCartLines } from '@/data/cart';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { brandBeside, brandOrName, lineName, shortageOf } from './line-words';
import { useCartEdits } from './use-cart-edits';

function Substitute({ line, offer }: { line: Priced; offer: Offer }): ReactElement {
  const locale = useLocale();
  const { t, price } = locale;
  const { substitute } = useCartEdits();
  const brand = brandOrName(locale, offer.product);
  const maker = [brandBeside(locale, offer.product)].filter(Boolean).map(leftToRight);
  const difference = (offer.price - line.price) * line.qty;
  return (
    <View className="flex-row items-center gap-2 rounded-box bg-page ps-2">
      <View className="flex-1">
        <Text size="caption">
          {t('cart.substitute', { name: locale.list([lineName(locale, offer), ...maker]) })}
        </Text>
        <Text size="caption" bold tone={difference > 0 ? 'warning' : 'success'}>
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

/** The ways to clear a blocked line other than removing it, one row each. */
export function ShortageHelp({ catalog, line }: { catalog: Catalog; line: Priced }): ReactElement {
  const locale = useLocale();
  const edits = useCartEdits();
  const substitute = findSubstitute(catalog, line, useCartLines(), useStockLevels());
  const { available } = line;
  return (
    <>
      {available ? (
        <View className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-box bg-warning-tint ps-2">
          <Icon name="warning" size={20} color="warning" />
          <Text role="alert" size="detail" className="shrink grow">
            {shortageOf(locale, line)}
          </Text>
          <Button
            compact
            look="outline"
            label={locale.t('cart.reduceTo', { available })}
            onPress={() => edits.reduce([line])}
          />
        </View>
      ) : null}
      {substitute && <Substitute line={line} offer={substitute} />}
    </>
  );
}
