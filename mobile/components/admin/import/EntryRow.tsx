import { answerTo, isQuestion } from '@dental/core/admin/answers';
import type { EntrySort, PreviewEntry } from '@dental/core/api/price-lists';
import { parseAmount } from '@dental/core/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Choice, Choices } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { useLocale, type Locale } from '@/i18n/use-locale';
import { KindChoices } from '../kinds/KindChoices';
import type { Decisions } from './use-decisions';

interface YesOrNoProps {
  label: string;
  isForAll?: boolean;
  answer: boolean | undefined;
  onAnswer: (isYes: boolean) => void;
}

export function YesOrNo({ label, isForAll, answer, onAnswer }: YesOrNoProps): ReactElement {
  const { t } = useLocale();
  return (
    <Choices label={label}>
      {[true, false].map((isYes) => (
        <Choice
          key={String(isYes)}
          label={t(`priceList.${isYes ? 'yes' : 'no'}${isForAll ? 'ToAll' : ''}`)}
          selected={answer === isYes}
          onPress={() => onAnswer(isYes)}
          className="grow basis-[40%]"
        />
      ))}
    </Choices>
  );
}

function describeChange(
  { t, price }: Locale,
  { column, from, to }: NonNullable<PreviewEntry['change']>,
): string {
  const show = (value: string): string => {
    const amount = column === 'price_egp' ? parseAmount(value) : null;
    return amount ? price(amount) : value;
  };
  return t('priceList.fromTo', { column: t(`priceList.${column}`), from: show(from), to: show(to) });
}

interface EntryRowProps {
  sort: EntrySort;
  entry: PreviewEntry;
  decisions: Decisions;
}

export function EntryRow({ sort, entry, decisions }: EntryRowProps): ReactElement {
  const locale = useLocale();
  const { t, name, price, list } = locale;
  const { id, row, sheet, label, priceEgp, units, change, note } = entry;
  // Either may be the list's own wording, with the other made from its kind.
  const otherName = locale.pick(entry.nameEn, entry.nameAr);
  const facts = [
    locale.label(label),
    units ? t('priceList.units', { units }) : '',
    sheet,
    t('priceList.row', { row }),
  ];
  return (
    <View className="gap-1">
      <View className="flex-row gap-gap">
        <View className="flex-1">
          <Text bold size="detail">
            {name(entry)}
          </Text>
          {otherName && otherName !== name(entry) ? <Text size="caption">{otherName}</Text> : null}
          <Text size="caption" tone="muted">
            {list(facts.flatMap((fact) => fact || []))}
          </Text>
        </View>
        <Text bold size="detail" tone={priceEgp ? 'accent' : 'warning'}>
          {priceEgp ? price(priceEgp) : t('admin.noPrice')}
        </Text>
      </View>
      {change && <Text size="detail">{describeChange(locale, change)}</Text>}
      {note ? <Text size="detail">{note}</Text> : null}
      {isQuestion(sort) && (
        <YesOrNo
          label={name(entry)}
          answer={answerTo(decisions.made, sort, id)}
          onAnswer={(isYes) => decisions.answer(sort, id, isYes)}
        />
      )}
      {(sort === 'doubtful_kind' || sort === 'unknown_kind') && (
        <KindChoices
          subject={name(entry)}
          likely={entry.kinds?.map(({ code }) => code) ?? []}
          chosen={decisions.made.kinds?.[id]}
          onChoose={(code) => decisions.mend(id, code)}
        />
      )}
    </View>
  );
}
