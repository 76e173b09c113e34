import { LANGUAGES, type Bilingual } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Choice, Choices } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { chooseLanguage } from '@/data/account';
import { LOCALES, useLocale } from '@/i18n/use-locale';

/** Each language by its own name, for whoever can't read the one that is showing. */
const NAMES: Bilingual = {
  ar: LOCALES.en.t('account.otherLanguage'),
  en: LOCALES.ar.t('account.otherLanguage'),
};

export function LanguageRow(): ReactElement {
  const { t, language } = useLocale();
  return (
    <View className="flex-row flex-wrap items-center gap-gap">
      <Icon name="language-outline" />
      <Text className="grow">{t('account.language')}</Text>
      <Choices label={t('account.language')}>
        {LANGUAGES.map((option) => (
          <Choice
            key={option}
            label={NAMES[option]}
            selected={option === language}
            onPress={() => void chooseLanguage(option)}
          />
        ))}
      </Choices>
    </View>
  );
}
