import type { ReactElement } from 'react';
import { View } from 'react-native';
import { InCartMark } from '@/components/kits/InCartMark';
import { useKit, type KitProps } from '@/components/kits/use-kit';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { Card } from './Card';

export function KitCard(props: KitProps): ReactElement {
  const { t } = useLocale();
  const { title, summary, items, add, open } = useKit(props);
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
          onPress={open}
          className="min-w-[48%] grow"
        />
        <Button
          compact
          icon="add"
          label={t('kits.add')}
          spokenLabel={t('kits.addNamed', { title })}
          onPress={add}
          className="min-w-[48%] grow"
        />
      </View>
      <InCartMark catalog={props.catalog} items={items} tone="deep" />
    </Card>
  );
}
