import type { Branch } from '@dental/core/api/branch';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Heading, Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { DetailsSheet } from './DetailsSheet';

export function DetailsCard({ branch }: { branch: Branch }): ReactElement {
  const { t, name, pick } = useLocale();
  const [isEditing, setEditing] = useState(false);
  return (
    <Card className="flex-row">
      <View className="flex-1">
        <Heading>{name(branch)}</Heading>
        <Text size="detail">{pick(branch.addressAr, branch.addressEn)}</Text>
        <Text size="detail" tone="muted">
          {branch.phone ? leftToRight(branch.phone) : t('branch.noPhone')}
        </Text>
      </View>
      <IconButton
        icon="pencil"
        color="deep"
        label={t('branch.editDetails')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <DetailsSheet branch={branch} onClose={() => setEditing(false)} />}
    </Card>
  );
}
