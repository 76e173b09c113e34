import { tagOf, type ReviewLine } from '@dental/core/list-reading/review';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { asWritten, type Review } from './review';

export function ReviewHeader({ review, items }: { review: Review; items: ReviewLine[] }): ReactElement {
  const { t } = useLocale();
  const lines = items.filter((line) => tagOf(line) !== 'sure').length;
  const summary = lines > 0 ? t('scan.needAttention', { lines, all: items.length }) : t('scan.allMatched');
  return (
    <View className="gap-2 pb-2">
      {review.isCutShort && <Notice kind="warning" message={t('scan.cutShort')} />}
      <Text role="status" size="caption" tone="muted" className="px-2">
        {items.length === 0 ? t('scan.noLines') : review.isLeftOver ? t('scan.leftOver') : summary}
      </Text>
    </View>
  );
}

interface ReviewFooterProps {
  /** How many lines were taken for headings or remarks. */
  setAside: number;
  isUnfolded: boolean;
  onFold: () => void;
  onAdd: () => void;
}

export function ReviewFooter({ setAside, isUnfolded, onFold, onAdd }: ReviewFooterProps): ReactElement {
  const { t } = useLocale();
  return (
    <View className="gap-2 pt-2">
      <Button compact look="outline" icon="add" label={t('scan.addMissed')} onPress={onAdd} />
      {setAside > 0 && (
        <Tappable
          role="button"
          aria-expanded={isUnfolded}
          onPress={onFold}
          className="min-h-touch flex-row items-center gap-2 rounded-box bg-band px-gap active:opacity-70"
        >
          <Text size="detail" bold tone="deep" className="flex-1">
            {t('scan.setAside', { lines: setAside })}
          </Text>
          <Icon name={isUnfolded ? 'chevron-down' : 'chevron-forward'} size={20} />
        </Tappable>
      )}
    </View>
  );
}

export function SetAsideRow({ text, onBringBack }: { text: string; onBringBack: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center border-b border-line ps-gap">
      <Text size="detail" tone="muted" className="flex-1">
        {asWritten(text)}
      </Text>
      <Button
        compact
        look="link"
        label={t('scan.bringBack')}
        spokenLabel={t('scan.bringBackLine', { name: text })}
        onPress={onBringBack}
      />
    </View>
  );
}
