import type { Scan } from '@dental/core/api/scans';
import type { Catalog } from '@dental/core/catalog/catalog';
import { totalOf } from '@dental/core/orders/lines';
import { confirmedLines, rematch, startReview, type ReviewLine } from '@dental/core/scan-review';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { ProductPicker } from '@/components/search/ProductPicker';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { PanelRow } from '@/components/ui/Panel';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { useUnsavedQuestion } from '@/components/ui/use-unsaved-question';
import { markScanDone } from '@/data/scan';
import { useLocale } from '@/i18n/use-locale';
import { ScanLineCard } from './ScanLineCard';

interface ReviewStepProps {
  catalog: Catalog;
  scan: Scan;
  onBack: () => void;
  onRestart: () => void;
}

const goToCart = (): void => router.dismissTo('/cart');

export function ReviewStep({ catalog, scan, onBack, onRestart }: ReviewStepProps): ReactElement {
  const { t, price } = useLocale();
  const addToCart = useAddToCart(catalog);
  const [lines, setLines] = useState(() => startReview(scan.lines));
  const [searched, setSearched] = useState<ReviewLine>();
  const [added, setAdded] = useState<'none' | 'some' | 'all'>('none');
  const [isEdited, setEdited] = useState(false);
  const askThen = useUnsavedQuestion(isEdited && lines.some((line) => added === 'none' || line.isConfirmed));
  // After the render that lifts the question, so that a finished review doesn't ask.
  useEffect(() => {
    if (added === 'all') goToCart();
  }, [added]);
  const hasAdded = added !== 'none';
  const confirmed = confirmedLines(lines);
  const total = totalOf(
    confirmed.map(({ variantId, qty }) => ({
      qty,
      price: catalog.offerByVariantId.get(variantId)?.price ?? 0,
    })),
  );

  function update(changed: ReviewLine): void {
    setEdited(true);
    setLines((all) => all.map((line) => (line.position === changed.position ? changed : line)));
  }

  function remove(removed: ReviewLine): void {
    setEdited(true);
    setLines((all) => all.filter((line) => line.position !== removed.position));
    showToast(t('scan.removed'), {
      label: t('common.undo'),
      onPress: () => setLines((all) => [...all, removed].sort((a, b) => a.position - b.position)),
    });
  }

  function add(): void {
    addToCart(confirmed, 'scan');
    markScanDone(scan.id);
    const leftOver = lines.filter((line) => !line.isConfirmed);
    setLines(leftOver);
    setAdded(leftOver.length === 0 ? 'all' : 'some');
  }

  return (
    <Screen
      band={<TitleBand back={hasAdded || (() => void askThen(onBack))} title={t('scan.title')} />}
      bar={
        <BottomBar problem={confirmed.length === 0 && lines.length > 0 && !hasAdded && t('scan.tickSome')}>
          {confirmed.length > 0 && (
            <PanelRow isTotal label={t('common.items', { count: confirmed.length })} value={price(total)} />
          )}
          {hasAdded && confirmed.length === 0 ? (
            <Button label={t('scan.goToCart')} onPress={goToCart} />
          ) : (
            <Button icon="cart" label={t('scan.add')} disabled={confirmed.length === 0} onPress={add} />
          )}
        </BottomBar>
      }
    >
      <CardList
        data={lines}
        keyExtractor={(line) => String(line.position)}
        ListHeaderComponent={
          <View className="pb-gap">
            {lines.length > 0 && <Notice message={t(hasAdded ? 'scan.leftOver' : 'scan.reviewHelp')} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="document-text"
            title={t('scan.noLines')}
            action={{ label: t('scan.otherPhoto'), onPress: onRestart }}
          />
        }
        renderItem={({ item }) => (
          <ScanLineCard
            line={item}
            offer={catalog.offerByVariantId.get(item.matchedVariantId ?? 0)}
            onChange={update}
            onSearch={() => setSearched(item)}
            onRemove={() => remove(item)}
          />
        )}
      />
      {searched && (
        <ProductPicker
          title={t('scan.pickTitle')}
          initialQuery={searched.query}
          onPick={(offer) => {
            update(rematch(searched, offer.variant.id));
            setSearched(undefined);
          }}
          onClose={() => setSearched(undefined)}
        />
      )}
    </Screen>
  );
}
