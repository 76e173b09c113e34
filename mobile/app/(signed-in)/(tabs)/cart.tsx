import type { ReactElement } from 'react';
import { CartBar } from '@/components/cart/CartBar';
import { CartLines } from '@/components/cart/CartLines';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { useCartEdits } from '@/components/cart/use-cart-edits';
import { WithCatalog } from '@/components/products/WithCatalog';
import { LastAttemptNotice } from '@/components/checkout/LastAttemptNotice';
import { SaveCartButton } from '@/components/lists/SaveCartButton';
import { ShareLinesButton } from '@/components/lists/ShareLinesButton';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { RestsWhileCovered } from '@/components/ui/RestsWhileCovered';
import { Screen } from '@/components/ui/Screen';
import { usePricedCart } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';

export default function CartScreen(): ReactElement {
  const { t } = useLocale();
  const cart = usePricedCart();
  const { remove } = useCartEdits();
  const hasLines = cart.lines.length > 0;
  const actions = hasLines && (
    <>
      <ShareLinesButton title={t('common.sharedCart')} lines={cart.lines} />
      <SaveCartButton iconOnly lines={cart.lines} />
      <Button
        compact
        look="link"
        label={t('cart.clear')}
        onPress={() => remove(cart.lines)}
        className="-me-4"
      />
    </>
  );
  return (
    // An emptied cart drops its list at once, or the next one would open where this one was scrolled to.
    <RestsWhileCovered unless={!hasLines}>
      <Screen
        band={<TitleBand title={t('cart.title')} actions={actions} />}
        bar={hasLines && <CartBar cart={cart} />}
      >
        <LastAttemptNotice className="px-gutter pt-gap" />
        <WithCatalog>
          {(catalog) => (hasLines ? <CartLines catalog={catalog} cart={cart} /> : <EmptyCart />)}
        </WithCatalog>
      </Screen>
    </RestsWhileCovered>
  );
}
