import type { Kit } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { kitCoverage } from '@dental/core/counter/coverage';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Heading, Text } from '@/components/ui/Text';
import { useStockLevels } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { Card } from '@/components/cards/Card';
import { OfferSummary } from '@/components/products/OfferSummary';
import { itemName } from '../wording';

const FEW_KITS = 10;
const NEXT_SHOWN = 2;

export function CoverageCard({ catalog, kit }: { catalog: Catalog; kit: Kit }): ReactElement {
  const locale = useLocale();
  const { t, pick, list } = locale;
  const levels = useStockLevels();
  const { wholeKits, items } = kitCoverage(catalog, kit, (variantId) => levels[variantId] ?? 0);
  const [first, ...next] = items.slice(0, NEXT_SHOWN + 1);
  return (
    <Card>
      <View className="flex-row items-center gap-gap">
        <Heading className="flex-1">{pick(kit.titleAr, kit.titleEn)}</Heading>
        <Pill
          label={t('closing.kits', { count: wholeKits })}
          color={wholeKits === 0 ? 'danger' : wholeKits < FEW_KITS ? 'warning' : 'success'}
        />
      </View>
      {first && (
        <>
          <Text bold size="detail" tone="deep">
            {t('closing.runsOutFirst')}
          </Text>
          <OfferSummary product={first.offer.product} variant={first.offer.variant}>
            <Text size="detail">
              {list([
                leftToRight(first.offer.variant.sku),
                t('counter.inStock', { units: first.stock }),
                t('closing.perKit', { units: first.qty }),
              ])}
            </Text>
          </OfferSummary>
        </>
      )}
      {next.map(({ offer, kits }) => (
        <Text key={offer.variant.id} size="detail" tone="muted">
          {t('closing.then', {
            name: itemName(locale, { ...offer.product, label: offer.variant.label }),
            kits: t('closing.kits', { count: kits }),
          })}
        </Text>
      ))}
    </Card>
  );
}
