import { isKitInCart, summariseKit } from '@dental/core/orders/kits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KitLineCard } from './KitLineCard';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { useCartLines } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';
import { KitIntro } from './KitIntro';
import type { KitProps } from './use-kit';
import { useKitDraft, type DraftLine } from './use-kit-draft';

function KitBar({ catalog, lines }: Pick<KitProps, 'catalog'> & { lines: DraftLine[] }): ReactElement {
  const { t, price } = useLocale();
  const addToCart = useAddToCart(catalog);
  const ticked = lines.filter((line) => line.isTicked);
  const { count, total } = summariseKit(catalog, ticked);
  const isInCart = isKitInCart(catalog, ticked, useCartLines());
  return (
    <BottomBar problem={count === 0 && t('kits.nothingSelected')}>
      <PanelRow
        isTotal
        label={t('kits.selected', { selected: count, all: summariseKit(catalog, lines).count })}
        value={price(total)}
      />
      <View className="flex-row gap-2">
        <Button
          look={isInCart ? 'outline' : 'primary'}
          label={t(isInCart ? 'kits.addAgain' : 'kits.addSelected')}
          disabled={count === 0}
          onPress={() => addToCart(ticked, 'kit')}
          className="shrink grow"
        />
        {isInCart && <Button label={t('cart.view')} onPress={() => router.dismissTo('/cart')} />}
      </View>
    </BottomBar>
  );
}

export function KitDetail({ catalog, kit }: KitProps): ReactElement {
  const { pick } = useLocale();
  const draft = useKitDraft({ catalog, kit });
  return (
    <Screen
      band={<TitleBand back title={pick(kit.titleAr, kit.titleEn)} />}
      bar={<KitBar catalog={catalog} lines={draft.lines} />}
    >
      <CardList
        data={draft.lines}
        keyExtractor={(line) => String(line.key)}
        ListHeaderComponent={<KitIntro draft={draft} />}
        renderItem={({ item }) => (
          <KitLineCard catalog={catalog} line={item} onEdit={(change) => draft.edit([item], change)} />
        )}
      />
    </Screen>
  );
}
