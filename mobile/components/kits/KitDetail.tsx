import type { Offer } from '@dental/core/catalog/catalog';
import { isKitInCart, summariseKit } from '@dental/core/orders/kits';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KitLineCard } from './KitLineCard';
import { LineSheet } from '@/components/cart/LineSheet';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { LineList } from '@/components/ui/CardList';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { rememberSize, useCartLines } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';
import { KitIntro } from './KitIntro';
import { ShareKitButton } from './ShareKitButton';
import { useAddKit, type KitProps } from './use-kit';
import { useKitDraft, type DraftLine } from './use-kit-draft';

function KitBar({ catalog, kit, lines }: KitProps & { lines: DraftLine[] }): ReactElement {
  const { t, price } = useLocale();
  const addKit = useAddKit({ catalog, kit });
  const ticked = lines.filter((line) => line.isTicked);
  const { count, total } = summariseKit(catalog, ticked);
  const all = summariseKit(catalog, lines).count;
  const short = ticked.filter((line) => line.onSale && line.available !== undefined).length;
  const problem =
    (count === 0 && t(all > 0 ? 'kits.nothingSelected' : 'kits.nothingOnSale')) ||
    (short > 0 && t('kits.short', { items: t('common.items', { count: short }) }));
  const isInCart = isKitInCart(catalog, kit, useCartLines());
  return (
    <BottomBar problem={problem}>
      <PanelRow isTotal label={t('kits.selected', { selected: count, all })} value={price(total)} />
      <View className="flex-row gap-2">
        <Button
          look={isInCart ? 'outline' : 'primary'}
          label={t(isInCart ? 'kits.addAgain' : 'kits.addSelected')}
          disabled={count === 0}
          onPress={() => void addKit(ticked)}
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
  const [openKey, setOpenKey] = useState<number>();
  const open = draft.lines.find((line) => line.key === openKey);

  function resize(line: DraftLine, offer: Offer): void {
    rememberSize(offer);
    draft.edit([line], { variantId: offer.variant.id, isTicked: true });
  }

  return (
    <Screen
      band={<TitleBand back title={pick(kit.titleAr, kit.titleEn)} actions={<ShareKitButton kit={kit} />} />}
      bar={<KitBar catalog={catalog} kit={kit} lines={draft.lines} />}
    >
      <LineList
        data={draft.lines}
        keyExtractor={(line) => String(line.key)}
        ListHeaderComponent={<KitIntro draft={draft} />}
        renderItem={({ item }) => (
          <KitLineCard
            line={item}
            onOpen={() => setOpenKey(item.key)}
            onEdit={(change) => draft.edit([item], change)}
          />
        )}
      />
      {open && (
        <LineSheet
          catalog={catalog}
          offer={open}
          onResize={(offer) => resize(open, offer)}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </Screen>
  );
}
