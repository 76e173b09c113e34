import type { Product } from '@dental/core/api/catalog';
import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import { relatedRows } from '@dental/core/catalog/related';
import { drawingOf, variantsOnSale } from '@dental/core/catalog/shelves';
import { leftToRight } from '@dental/core/language';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KEYBOARD_SCROLLABLE } from '@/components/ui/keyboard-scrollable';
import { Notice } from '@/components/ui/Notice';
import { Divider, PanelRow } from '@/components/ui/Panel';
import { Heading, Text } from '@/components/ui/Text';
import { stockOf } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { openProduct } from '@/components/products/links';
import { ProductGallery } from './ProductGallery';
import { RelatedRow } from './RelatedRow';
import { StockBadge } from '@/components/products/StockBadge';
import { VariantPicker } from '@/components/products/VariantPicker';

interface ProductDetailsProps {
  catalog: Catalog;
  product: Product;
  /** The chosen size or shade; none if the product is discontinued. */
  offer: Offer | undefined;
  onSelect: (variantId: number) => void;
}

export function ProductDetails({ catalog, product, offer, onSelect }: ProductDetailsProps): ReactElement {
  const { t, name, pick, price, list, label } = useLocale();
  const page = useRef<ScrollView>(null);
  const variant = offer?.variant;
  const variants = variantsOnSale(product);
  const shelf = catalog.categoryById.get(product.categoryId);
  const description = pick(product.descriptionAr, product.descriptionEn);
  const related = relatedRows(catalog, product, variant?.id, stockOf);

  function openRelated(other: Offer): void {
    if (other.product.id !== product.id) return openProduct(other);
    onSelect(other.variant.id);
    page.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollView ref={page} {...KEYBOARD_SCROLLABLE}>
      <View className="gap-padding p-gutter">
        <ProductGallery product={product} drawing={drawingOf(catalog, product)} />
        <View>
          <Text role="heading" aria-level={1} size="title">
            {name(product)}
          </Text>
          <Text tone="muted">
            {list([product.brand && leftToRight(product.brand), label(variant?.label ?? '')].filter(Boolean))}
          </Text>
        </View>
        {offer ? (
          <View className="-mt-2 flex-row flex-wrap items-center justify-between">
            <Text size="title" tone="accent">
              {price(offer.price)}
            </Text>
            <View className="rounded-full border border-line">
              <StockBadge variantId={offer.variant.id} />
            </View>
          </View>
        ) : (
          <Notice kind="warning" message={t('browse.discontinued')} />
        )}
        <Divider />
        {variants.length > 1 && (
          <View className="gap-2">
            <Heading>{t('browse.variant')}</Heading>
            <VariantPicker variants={variants} selectedId={variant?.id} onSelect={onSelect} />
          </View>
        )}
        <View className="gap-2">
          <Heading>{t('browse.about')}</Heading>
          {description ? <Text>{description}</Text> : null}
          {shelf && <PanelRow label={t('browse.shelf')} value={name(shelf)} />}
          {variant && <PanelRow label={t('browse.sku')} value={leftToRight(variant.sku)} />}
        </View>
        <RelatedRow title={t('browse.otherBrands')} offers={related.otherBrands} onOpen={openRelated} />
        <RelatedRow title={t('browse.otherSizes')} offers={related.otherSizes} onOpen={openRelated} />
        <RelatedRow title={t('browse.usedWith')} offers={related.usedWith} onOpen={openRelated} />
      </View>
    </ScrollView>
  );
}
