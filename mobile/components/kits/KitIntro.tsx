import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import type { KitDraft } from './use-kit-draft';

/** Above a kit's lines: what the user has already, and ticking them all at once. */
export function KitIntro({ draft: { lines, edit } }: { draft: KitDraft }): ReactElement {
  const { t } = useLocale();
  const ticked = lines.filter((line) => line.isTicked && line.onSale);
  const owned = ticked.filter((line) => line.collected >= line.qty);
  const isAllTicked = lines.every((line) => line.isTicked || !line.onSale);
  const items = (count: number): string => t('common.items', { count });
  return (
    <View className="-mt-gap gap-1 pb-1">
      <View className="flex-row items-center px-2">
        <Text size="detail" tone="muted" className="flex-1">
          {t('kits.adjustHelp')}
        </Text>
        <Button
          compact
          look="link"
          label={t(isAllTicked ? 'kits.selectNone' : 'kits.selectAll')}
          onPress={() => edit(lines, { isTicked: !isAllTicked })}
          className="-me-4"
        />
      </View>
      {owned.length > 0 && (
        <Notice message={t('kits.collectedBefore', { items: items(owned.length) })}>
          <Button
            compact
            look="outline"
            label={t('kits.untickCollected')}
            onPress={() => edit(owned, { isTicked: false })}
          />
        </Notice>
      )}
    </View>
  );
}
