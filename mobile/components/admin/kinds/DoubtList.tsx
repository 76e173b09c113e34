import { needsKind } from '@dental/core/admin/find-products';
import type { Product } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useLikelyKinds, useSetKind } from '@/data/admin';
import { useLocale } from '@/i18n/use-locale';
import { KindChoices } from './KindChoices';

function ownName({ nameEn, nameAr }: Product): string {
  return nameEn || nameAr;
}

/** `product` is as the screen found it, so that its name and choices hold still under the manager's thumb. */
function DoubtCard({ product, now }: { product: Product; now: Product }): ReactElement {
  const { name } = useLocale();
  const likely = useLikelyKinds(ownName(product), product.brand)?.codes ?? [];
  const { mutate, variables, error, isIdle } = useSetKind();
  const stored = needsKind(now) ? undefined : now.item;
  return (
    <Card>
      <OfferSummary product={product} />
      <KindChoices
        subject={name(product)}
        likely={product.item ? [product.item, ...likely] : likely}
        chosen={isIdle || error ? stored : variables.body.item}
        onChoose={(item) => mutate({ params: { id: product.id }, body: { item } })}
      />
      {error && <Notice kind="error" message={error.message} />}
    </Card>
  );
}

/** Each choice is saved at once, and its card stays until the screen is left, so that a slip can be mended. */
export function DoubtList({ catalog }: { catalog: Catalog }): ReactElement {
  const { t } = useLocale();
  const [products] = useState(() =>
    catalog.products.filter(needsKind).sort((a, b) => Number(b.kindDoubtful) - Number(a.kindDoubtful)),
  );
  if (products.length === 0) return <EmptyState icon="checkmark-done" title={t('admin.noDoubts')} />;
  return (
    <CardList
      data={products}
      extraData={catalog}
      keyExtractor={({ id }) => String(id)}
      ListHeaderComponent={
        <Text size="detail" tone="muted" className="pb-gap">
          {t('admin.doubtsHint')}
        </Text>
      }
      renderItem={({ item }) => (
        <DoubtCard key={item.id} product={item} now={catalog.productById.get(item.id) ?? item} />
      )}
    />
  );
}
