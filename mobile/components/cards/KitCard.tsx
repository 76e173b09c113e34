import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { Card } from './Card';

interface KitCardProps {
  title: string;
  summary: string;
  onOpen: () => void;
  onAdd?: () => void;
  /** Shown under the buttons. */
  children?: ReactNode;
}

export function KitCard({ title, summary, onOpen, onAdd, children }: KitCardProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card>
      <View className="flex-row gap-gap">
        <View className="h-16 w-16 items-center justify-center rounded-box bg-page">
          <Icon name="medkit" size={36} />
        </View>
        <View className="flex-1">
          <Text bold>{title}</Text>
          <Text size="detail" bold tone="deep">
            {summary}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          look="outline"
          label={t('kits.details')}
          spokenLabel={t('kits.detailsNamed', { title })}
          onPress={onOpen}
          className="min-w-[48%] grow"
        />
        {onAdd && (
          <Button
            compact
            icon="add"
            label={t('kits.add')}
            spokenLabel={t('kits.addNamed', { title })}
            onPress={onAdd}
            className="min-w-[48%] grow"
          />
        )}
      </View>
      {children}
    </Card>
  );
}
