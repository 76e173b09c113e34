import { likelyPayments, type CashForm, type CashProblem } from '@dental/core/counter/cash';
import { parseAmount, type Piastres } from '@dental/core/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { Choice, Choices } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { AmountField, NoteField } from '../fields';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View
      role="status"
      className="flex-row flex-wrap items-center justify-between gap-x-gap rounded-card bg-card px-padding py-2"
    >
      <Text bold>{label}</Text>
      <Text size="display" tone="deep">
        {value}
      </Text>
    </View>
  );
}

interface CashFieldsProps {
  total: Piastres;
  form: CashForm;
  onChange: (form: CashForm) => void;
  problem: CashProblem | undefined;
  /** Null while the form doesn't add up. */
  change: Piastres | null;
}

export function CashFields({ total, form, onChange, problem, change }: CashFieldsProps): ReactElement {
  const { t, price, number } = useLocale();
  const set = (fields: Partial<CashForm>): void => onChange({ ...form, ...fields });
  return (
    <>
      <Figure label={t('counter.due')} value={price(total)} />
      <AmountField
        label={t('counter.handed')}
        placeholder={t('counter.exact')}
        value={form.handed}
        onChangeText={(handed) => set({ handed })}
        error={
          (problem === 'badHanded' && t('counter.badAmount')) ||
          (problem === 'tooLittle' && t('counter.tooLittle'))
        }
      />
      <Choices label={t('counter.usualSums')}>
        <Choice
          className="grow"
          label={t('counter.exact')}
          selected={!form.handed}
          onPress={() => set({ handed: '' })}
        />
        {likelyPayments(total).map((sum) => {
          const pounds = number(sum / 100);
          return (
            <Choice
              key={sum}
              className="grow"
              label={pounds}
              selected={parseAmount(form.handed) === sum}
              onPress={() => set({ handed: pounds })}
            />
          );
        })}
      </Choices>
      <Checkbox
        label={t('counter.keepOther')}
        checked={form.kept !== null}
        onChange={(differs) => set({ kept: differs ? '' : null })}
      />
      {form.kept !== null && (
        <>
          <AmountField
            label={t('counter.kept')}
            value={form.kept}
            onChangeText={(kept) => set({ kept })}
            error={problem === 'badKept' && t('counter.badAmount')}
          />
          <NoteField
            label={t('counter.note')}
            value={form.note}
            onChangeText={(note) => set({ note })}
            error={problem === 'noteNeeded' && t('counter.noteNeeded')}
          />
        </>
      )}
      <Figure label={t('counter.change')} value={change === null ? '–' : price(change)} />
    </>
  );
}
