import type { ListReading } from '@dental/core/api/scans';
import type { Catalog } from '@dental/core/catalog/catalog';
import { startReview, type Wearer } from '@dental/core/list-reading/review';
import {
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useUnsavedQuestion } from '@/components/ui/use-unsaved-question';
import { useTextReading } from '@/data/scan';
import { WHOLE_PHOTO, type Crop, type Photo } from '@/device/photo';
import { ReadStep } from './ReadStep';
import type { ListSource, Review } from './review';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';

interface ListStepsProps {
  catalog: Catalog;
  title: string;
  wearer: Wearer;
  /** Read at once. */
  initialText?: string;
  review: Review | undefined;
  onReview: Dispatch<SetStateAction<Review | undefined>>;
  /** The review's `BottomBar`. */
  bar: ReactNode;
}

/** From a text or a photo to its review. Going back a step keeps the text, the photo and its crop. */
export function ListSteps({
  catalog,
  title,
  wearer,
  initialText,
  review,
  onReview,
  bar,
}: ListStepsProps): ReactElement {
  const [entry, setEntry] = useState({ text: initialText ?? '', isTyped: false });
  const [picture, setPicture] = useState<{ photo: Photo; crop: Crop }>();
  const {
    mutate: readText,
    error,
    isPending,
  } = useTextReading(catalog, (read, text) => startOn({ text }, read));
  const hasTyped = entry.isTyped && entry.text.trim() !== '' && !review?.isLeftOver;
  const askThen = useUnsavedQuestion(review ? Boolean(review.isEdited) : hasTyped);

  function startOn(source: ListSource, read: ListReading): void {
    onReview({ source, lines: startReview(catalog, read, wearer), isCutShort: read.isCutShort });
  }

  useEffect(() => {
    if (initialText) readText(initialText);
  }, [initialText, readText]);

  if (review) {
    const back = review.isLeftOver || (() => void askThen(() => onReview(undefined)));
    return (
      <ReviewStep
        catalog={catalog}
        wearer={wearer}
        review={review}
        onChange={(edit) => onReview((now) => now && edit(now))}
        back={back}
        bar={bar}
      />
    );
  }
  if (picture)
    return (
      <ReadStep
        title={title}
        {...picture}
        onCrop={(crop) => setPicture({ ...picture, crop })}
        onRead={(scan) => startOn({ photo: picture.photo, scanId: scan.id }, scan)}
        onDiscard={() => setPicture(undefined)}
      />
    );
  return (
    <SourceStep
      title={title}
      text={entry.text}
      error={error?.message}
      isReading={isPending}
      onType={(text) => setEntry({ text, isTyped: true })}
      onText={(text) => {
        setEntry({ ...entry, text });
        readText(text);
      }}
      onPhoto={(photo) => setPicture({ photo, crop: WHOLE_PHOTO })}
    />
  );
}
