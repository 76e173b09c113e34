import type { Catalog, Offer } from '@dental/core/catalog/catalog';
import {
  missedLine,
  needsSize,
  rematch,
  settle,
  tagOf,
  type ReviewLine,
  type Wearer,
} from '@dental/core/list-reading/review';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { offerUndo } from '@/components/cart/offer-undo';
import { ProductPicker } from '@/components/search/ProductPicker';
import { TitleBand } from '@/components/ui/Band';
import { LineList } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { rememberSize } from '@/data/cart';
import { useLocale } from '@/i18n/use-locale';
import { MendSheet } from './MendSheet';
import { withLinesBack, type Review } from './review';
import { ReviewFooter, ReviewHeader, SetAsideRow } from './review-parts';
import { ScanLineCard } from './ScanLineCard';
import { SourceSheet } from './SourceSheet';

interface ReviewStepProps {
  catalog: Catalog;
  wearer: Wearer;
  review: Review;
  onChange: (edit: (review: Review) => Review) => void;
  back: true | (() => void);
  bar: ReactNode;
}

/** What lies over the review. A search without a line is for one that was missed. */
type Overlay =
  { show: 'source' } | { show: 'line'; line: ReviewLine } | { show: 'search'; line?: ReviewLine };

export function ReviewStep({ catalog, wearer, review, onChange, back, bar }: ReviewStepProps): ReactElement {
  const { t } = useLocale();
  const [overlay, setOverlay] = useState<Overlay>();
  const [isUnfolded, setUnfolded] = useState(false);
  // Past every position so far, since a removed line may come back to its own.
  const nextPosition = useRef(review.lines.length);
  const items = review.lines.filter((line) => !line.isSetAside);
  const setAside = review.lines.filter((line) => line.isSetAside);
  const offerOf = (line: ReviewLine): Offer | undefined =>
    catalog.offerByVariantId.get(line.matchedVariantId ?? 0);
  const close = (): void => setOverlay(undefined);

  function replace(position: number, ...lines: ReviewLine[]): void {
    onChange((now) =>
      withLinesBack({ ...now, lines: now.lines.filter((line) => line.position !== position) }, lines),
    );
    close();
  }

  function tick(line: ReviewLine): void {
    if (line.isConfirmed) replace(line.position, { ...line, isConfirmed: false });
    else if (needsSize(line)) setOverlay({ show: 'line', line });
    else replace(line.position, settle(line));
  }

  function remove(line: ReviewLine): void {
    replace(line.position);
    offerUndo(t('scan.removed'), () => replace(line.position, line));
  }

  function confirm(line: ReviewLine, offer: Offer, qty: number): void {
    if (wearer !== 'anyone' && line.sizeDoubt === 'missing') rememberSize(offer);
    replace(line.position, settle(line, { variantId: offer.variant.id, qty }));
  }

  function pick(line: ReviewLine | undefined, { variant }: Offer): void {
    const picked = line ? rematch(line, variant.id) : missedLine(variant.id, nextPosition.current++);
    replace(picked.position, picked);
  }

  function renderRow(row: ReviewLine | 'footer'): ReactElement {
    if (row === 'footer')
      return (
        <ReviewFooter
          setAside={setAside.length}
          isUnfolded={isUnfolded}
          onFold={() => setUnfolded(!isUnfolded)}
          onAdd={() => setOverlay({ show: 'search' })}
        />
      );
    if (row.isSetAside)
      return (
        <SetAsideRow
          text={row.rawText}
          onBringBack={() => replace(row.position, { ...row, isSetAside: false })}
        />
      );
    return (
      <ScanLineCard
        line={row}
        offer={offerOf(row)}
        onTick={() => tick(row)}
        onEdit={() => setOverlay({ show: tagOf(row) === 'notFound' ? 'search' : 'line', line: row })}
        onRemove={() => remove(row)}
      />
    );
  }

  const sourceButton = (
    <IconButton
      icon={'text' in review.source ? 'document-text' : 'images'}
      label={t('scan.showSource')}
      onPress={() => setOverlay({ show: 'source' })}
      className="-me-2"
    />
  );
  const edited = overlay?.show === 'line' && overlay.line;
  const editedOffer = edited && offerOf(edited);
  return (
    <Screen band={<TitleBand back={back} title={t('scan.reviewTitle')} actions={sourceButton} />} bar={bar}>
      <LineList
        // What is left over is read from the top.
        key={String(review.isLeftOver)}
        data={[...items, 'footer' as const, ...(isUnfolded ? setAside : [])]}
        keyExtractor={(row) => String(row === 'footer' ? row : row.position)}
        getItemType={(row) => (row === 'footer' ? row : Number(row.isSetAside ?? 0))}
        ListHeaderComponent={<ReviewHeader review={review} items={items} />}
        renderItem={({ item }) => renderRow(item)}
      />
      {overlay?.show === 'source' && <SourceSheet source={review.source} onClose={close} />}
      {edited && editedOffer && (
        <MendSheet
          catalog={catalog}
          line={edited}
          offer={editedOffer}
          onConfirm={(offer, qty) => confirm(edited, offer, qty)}
          onSearch={(qty) =>
            setOverlay({
              show: 'search',
              line: qty === edited.qty ? edited : { ...edited, qty, isQtyDoubtful: false },
            })
          }
          onClose={close}
        />
      )}
      {overlay?.show === 'search' && (
        <ProductPicker
          title={t('scan.pickTitle')}
          initialQuery={overlay.line?.query}
          onPick={(offer) => pick(overlay.line, offer)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
