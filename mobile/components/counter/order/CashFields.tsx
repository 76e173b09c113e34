import { likelyPayments, type CashForm, type CashProblem } from '@dental/core/counter/cash';
import { parseAmount, type Piastres } from '@dental/core/money';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { Choice, Choices } from '@/components/ui/Choice';
import { useLocale } from '@/i18n/use-locale';
import { sizes } from '@/theme';
import { AmountField, NoteField } from '../fields';
import { differenceText } from '../wording';

interface CashFieldsProps {
  total: Piastres;
  form: CashForm;
  onChange: (form: CashForm) => void;
  problem: CashProblem | undefined;
  onEnter: () => void;
}

export function CashFields({ total, form, onChange, problem, onEnter }: CashFieldsProps): ReactElement {
  const locale = useLocale();
  const { t, number } = locale;
  const hasKeyboard = useWindowDimensions().width >= sizes.wideFrom && Platform.OS === 'web';
  const kept = parseAmount(form.kept ?? '');
  const set = (fields: Partial<CashForm>): void => onChange({ ...form, ...fields });
  return (
    <>
      <AmountField
        label={t('counter.handed')}
        placeholder={t('counter.exact')}
        autoFocus={hasKeyboard}
        blurOnSubmit={!hasKeyboard}
        onSubmitEditing={hasKeyboard ? onEnter : undefined}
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
            onChangeText={(typed) => set({ kept: typed })}
            hint={kept === null || kept === total ? undefined : differenceText(locale, kept - total)}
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
    </>
  );
}
