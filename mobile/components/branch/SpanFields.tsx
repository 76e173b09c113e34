import { MAX_SPANS } from '@dental/core/api/branch';
import type { OpeningSpan } from '@dental/core/branch/hours';
import { parseSpans } from '@dental/core/branch/typed-spans';
import { parseTime } from '@dental/core/branch/typed-times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useLocale, type Locale } from '@/i18n/use-locale';
import { describeSpans } from './describe-hours';

export function toTypedSpans({ time }: Locale, spans: OpeningSpan[]): OpeningSpan[] {
  return spans.map(({ open, close }) => ({ open: time(open), close: time(close) }));
}

interface SpanFieldsProps {
  typed: OpeningSpan[];
  onChange: (typed: OpeningSpan[]) => void;
  showsFaults: boolean;
}

/** A day's opening times, and under them how they were understood. */
export function SpanFields({ typed, onChange, showsFaults }: SpanFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const spans = parseSpans(typed);
  return (
    <View className="gap-gap">
      {typed.map((span, index) => (
        <View key={index} className="flex-row gap-2">
          {(['open', 'close'] as const).map((edge) => (
            <Field
              key={edge}
              className="flex-1"
              label={t(index === 0 ? `branch.${edge}` : `branch.${edge}Again`)}
              value={span[edge]}
              maxLength={20}
              selectTextOnFocus
              autoCorrect={false}
              onChangeText={(text) =>
                onChange(typed.map((other) => (other === span ? { ...span, [edge]: text } : other)))
              }
              error={showsFaults && !parseTime(span[edge]) && t('branch.notATime')}
            />
          ))}
          <IconButton
            icon="trash-outline"
            color="danger"
            className="-me-2 mt-8"
            label={t('branch.removeSpan', { position: index + 1 })}
            onPress={() => onChange(typed.filter((other) => other !== span))}
          />
        </View>
      ))}
      {typeof spans !== 'string' && <Notice message={describeSpans(locale, spans)} />}
      {typeof spans === 'string' && spans !== 'notATime' && (
        <Notice kind="error" message={t(`branch.${spans}`)} />
      )}
      {typed.length < MAX_SPANS && (
        <Button
          compact
          look="outline"
          icon="add"
          label={t(typed.length === 0 ? 'branch.addSpan' : 'branch.addSecondSpan')}
          onPress={() => onChange([...typed, { open: '', close: '' }])}
        />
      )}
    </View>
  );
}
