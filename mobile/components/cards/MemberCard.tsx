import type { TeamMember } from '@dental/core/api/team';
import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { Card } from './Card';

export function MemberCard({ member, onPress }: { member: TeamMember; onPress: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Card onPress={onPress} className="flex-row items-center">
      <View className="flex-1">
        <Text bold>{member.name || t('team.notSignedIn')}</Text>
        <Text size="detail" tone="muted">
          {leftToRight(formatIdentifier(member.identifier))}
        </Text>
        {member.isLeaving && (
          <Text size="detail" tone="danger">
            {t('team.leaving')}
          </Text>
        )}
      </View>
      <Pill label={t(`account.${member.role}`)} color={member.role === 'manager' ? 'deep' : 'muted'} />
      <Icon name="chevron-forward" size={20} color="deep" />
    </Card>
  );
}
