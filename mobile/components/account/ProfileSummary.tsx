import type { Profile } from '@dental/core/api/accounts';
import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';
import { studyYearName } from '@/i18n/study-year';
import { useLocale } from '@/i18n/use-locale';

export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const locale = useLocale();
  const { name, role, studyYear, phone, email } = profile;
  const year = role === 'student' && studyYear ? [studyYearName(locale, studyYear)] : [];
  return (
    <View className="flex-row items-center gap-gap">
      <Icon name="person-circle" size={88} />
      <View className="flex-1">
        <Heading size="title">{name}</Heading>
        <Text tone="muted">{leftToRight(formatIdentifier(phone ?? email ?? ''))}</Text>
        <Text size="detail" tone="deep">
          {locale.list([locale.t(`account.${role}`), ...year])}
        </Text>
      </View>
    </View>
  );
}
