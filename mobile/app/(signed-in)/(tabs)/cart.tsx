import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CartLineCard } from '@/components/cards/CartLineCard';
import { WithCatalog } from '@/components/catalog/WithCatalog';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { usePricedCart } from '@/data/priced-cart';
import { useLocale } from '@/i18n/use-locale';

export default function CartScreen(): ReactElement {
  const { t, price } = useLocale();
  const { lines, total, isBlocked } = usePricedCart();
  const bar = lines.length > 0 && (
    <BottomBar problem={isBlocked && t('cart.overStock')}>
      <PanelRow isTotal label={t('cart.subtotal')} value={price(total)} />
      <Button label={t('cart.choosePickup')} disabled={isBlocked} onPress={() => router.push('/pickup')} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={t('cart.title')} />} bar={bar}>
      <WithCatalog>
        {() =>
          lines.length === 0 ? (
            <EmptyState
              icon="cart"
              title={t('cart.empty')}
              action={{ label: t('cart.browseKits'), onPress: () => router.navigate('/kits') }}
            />
          ) : (
            <CardList
              data={lines}
              keyExtractor={(line) => String(line.variantId)}
              renderItem={({ item }) => <CartLineCard line={item} />}
            />
          )
        }
      </WithCatalog>
    </Screen>
  );
}
