import type { Catalog } from '@dental/core/catalog/catalog';
import { confirmedLines, untickedItems } from '@dental/core/list-reading/review';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useAddToCart } from '@/components/cart/use-add-to-cart';
import { Button } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { useOwnSizes } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';
import { useHandedText } from './handed-text';
import { ListSteps } from './ListSteps';
import { closeSource, withLinesBack, type Review } from './review';
import { ReviewBar } from './ReviewBar';

const goToCart = (): void => router.dismissTo('/cart');

/** Adds a reviewed list to the cart. Lines that were not ticked stay on the screen. */
export function ListToCart({ catalog }: { catalog: Catalog }): ReactElement {
  const { t } = useLocale();
  const addToCart = useAddToCart(catalog);
  const [review, setReview] = useState<Review>();
  const [isFinished, setFinished] = useState(false);
  // After the render that lifts the question about leaving, so that a finished review doesn't ask.
  useEffect(() => {
    if (isFinished) goToCart();
  }, [isFinished]);
  const ticked = confirmedLines(review?.lines ?? []);

  function add(reviewed: Review): void {
    const sent = reviewed.lines.filter((line) => line.isConfirmed);
    const rest = reviewed.lines.filter((line) => !line.isConfirmed);
    addToCart(ticked, 'scan', () =>
      // Lines that were mended since stay mended.
      setReview((now) => now && { ...withLinesBack(now, sent), isLeftOver: reviewed.isLeftOver }),
    );
    closeSource(reviewed.source);
    setReview({ ...reviewed, lines: rest, isEdited: false, isLeftOver: true });
    setFinished(untickedItems(rest).length === 0);
  }

  const bar =
    review?.isLeftOver && ticked.length === 0 ? (
      <BottomBar>
        <Button label={t('scan.goToCart')} onPress={goToCart} />
      </BottomBar>
    ) : (
      review && (
        <ReviewBar
          catalog={catalog}
          ticked={ticked}
          icon="cart"
          label={t('scan.add')}
          onPress={() => add(review)}
        />
      )
    );
  return (
    <ListSteps
      catalog={catalog}
      title={t('scan.title')}
      wearer={useOwnSizes()}
      initialText={useHandedText()}
      review={review}
      onReview={setReview}
      bar={bar}
    />
  );
}
