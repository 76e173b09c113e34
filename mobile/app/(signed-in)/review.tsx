import type { ReactElement } from 'react';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { WithCatalog } from '@/components/products/WithCatalog';
import { Review } from '@/components/checkout/Review';
import { TitleBand } from '@/components/ui/Band';
import { Screen } from '@/components/ui/Screen';
import { usePricedCart } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';

export default function ReviewScreen(): ReactElement {
  const { t } = useLocale();
  const cart = usePricedCart();
  if (cart.lines.length > 0) return <Review cart={cart} />;
  return (
    <Screen band={<TitleBand back title={t('checkout.reviewTitle')} />}>
      <WithCatalog>{() => <EmptyCart />}</WithCatalog>
    </Screen>
  );
}
