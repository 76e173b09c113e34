import type { Kit } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { totalOf } from '@dental/core/orders/lines';
import type { ReactElement } from 'react';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';
import { useProfile } from '@/data/session';
import { useLocale } from '@/i18n/use-locale';

export function KitBanner({ catalog, kit }: { catalog: Catalog; kit: Kit }): ReactElement {
  const { t, pick, price, list } = useLocale();
  const addToCart = useAddToCart(catalog);
  const lines = kit.items.flatMap(({ variantId, qty }) => {
    const offer = catalog.offerByVariantId.get(variantId);
    return offer?.onSale ? [{ price: offer.price, qty }] : [];
  });
  return (
    <Banner picture={<Icon name="medkit" size={72} color="page" />}>
      <Heading tone="page">{pick(kit.titleAr, kit.titleEn)}</Heading>
      <Text size="detail" tone="page">
        {list([t('common.items', { count: lines.length }), price(totalOf(lines))])}
      </Text>
      <Button
        compact
        look="light"
        icon="add"
        label={t('kits.add')}
        onPress={() => addToCart(kit.items, 'kit')}
        className="mt-2"
      />
    </Banner>
  );
}

/** Home's banner: the kit of the user's year. */
export function YearKitBanner({ catalog }: { catalog: Catalog }): ReactElement | null {
  const year = useProfile()?.studyYear;
  const kit = catalog.kits.find((candidate) => candidate.studyYear === year);
  return kit ? <KitBanner catalog={catalog} kit={kit} /> : null;
}
