import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import { ManagerMenu } from './ManagerMenu';

const STEPS = ['stepImport', 'stepKinds', 'stepKits'] as const;

/** The Catalog tab of a shop that has no products yet. */
export function OpeningSteps(): ReactElement {
  const { t, number } = useLocale();
  return (
    <ScrollBody>
      <Panel title={t('admin.openShop')}>
        {STEPS.map((step, index) => (
          <View key={step} className="flex-row gap-gap py-1">
            <View className="min-h-8 min-w-8 justify-center self-start rounded-full bg-card">
              <Text bold center tone="deep">
                {number(index + 1)}
              </Text>
            </View>
            <View className="flex-1">
              <Text bold>{t(`admin.${step}`)}</Text>
              <Text size="detail" tone="muted">
                {t(`admin.${step}Hint`)}
              </Text>
            </View>
          </View>
        ))}
        <Button
          icon="document-outline"
          label={t('admin.startImport')}
          onPress={() => router.push('/admin/import')}
        />
      </Panel>
      <ManagerMenu />
    </ScrollBody>
  );
}
