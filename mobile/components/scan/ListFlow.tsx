import { confirmedLines, untickedItems } from '@dental/core/list-reading/review';
import type { Line } from '@dental/core/orders/lines';
import { useState, type ReactElement } from 'react';
import { WithCatalog } from '@/components/products/WithCatalog';
import { ask } from '@/components/ui/dialog';
import { useLocale } from '@/i18n/use-locale';
import { ListSteps } from './ListSteps';
import { asWritten, closeSource, type Review } from './review';
import { ReviewBar } from './ReviewBar';

const MOST_NAMED = 8;

interface ListFlowProps {
  title: string;
  confirmLabel: string;
  onConfirm: (lines: Line[]) => void;
}

/** Turns a pasted or photographed list into lines for many people, as a kit's are. It leaves the cart alone. */
export function ListFlow({ title, confirmLabel, onConfirm }: ListFlowProps): ReactElement {
  const { t } = useLocale();
  const [review, setReview] = useState<Review>();

  async function confirm({ lines, source }: Review): Promise<void> {
    const leftOut = untickedItems(lines).map((line) => asWritten(line.query || line.rawText));
    const isAgreed =
      leftOut.length === 0 ||
      (await ask({
        title: t('scan.leaveOutTitle'),
        message: leftOut.slice(0, MOST_NAMED).join('\n') + (leftOut.length > MOST_NAMED ? '\n…' : ''),
        confirmLabel: t('scan.leaveOut'),
        dismissLabel: t('common.keepEditing'),
      }));
    if (!isAgreed) return;
    closeSource(source);
    onConfirm(confirmedLines(lines));
  }

  return (
    <WithCatalog>
      {(catalog) => (
        <ListSteps
          catalog={catalog}
          title={title}
          wearer="anyone"
          review={review}
          onReview={setReview}
          bar={
            review && (
              <ReviewBar
                catalog={catalog}
                ticked={confirmedLines(review.lines)}
                label={confirmLabel}
                onPress={() => void confirm(review)}
              />
            )
          }
        />
      )}
    </WithCatalog>
  );
}
