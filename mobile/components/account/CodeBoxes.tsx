import { SIGN_IN_CODE_LENGTH } from '@dental/core/accounts';
import { toLatinDigits } from '@dental/core/digits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

interface CodeBoxesProps {
  code: string;
  onChange: (code: string) => void;
}

/** One real input lies over the boxes, so pasting and the phone's code suggestion work. */
export function CodeBoxes({ code, onChange }: CodeBoxesProps): ReactElement {
  const { t, isRtl } = useLocale();
  return (
    <View>
      <View aria-hidden className={`gap-2 ${isRtl ? 'flex-row-reverse' : 'flex-row'}`}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            className={`h-14 flex-1 justify-center rounded-card border-2 bg-band ${place === code.length ? 'border-accent' : 'border-band'}`}
          >
            <Text center size="title">
              {code[place]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        leftToRight
        autoFocus
        caretHidden
        aria-label={t('account.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) =>
          onChange(toLatinDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        className="absolute h-full w-full opacity-[0.02]"
      />
    </View>
  );
}
