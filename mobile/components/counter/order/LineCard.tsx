import type { OrderLine } from '@dental/core/api/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { feelTap } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { itemName, shortsText } from '../wording';
import { ItemToPick } from '../ShelfList';
import { unitsToPack } from './lines';

interface LineCardProps {
  line: OrderLine;
  isPicked: boolean;
  onPick?: (isPicked: boolean) => void;
  onEdit?: () => void;
}

export function LineCard({ line, isPicked, onPick, onEdit }: LineCardProps): ReactElement {
  const locale = useLocale();
  const name = itemName(locale, line);
  const qty = unitsToPack(line);
  const item = <ItemToPick item={line} qty={qty} />;
  return (
    <Card className={`!gap-0 !py-2 ${onPick && isPicked ? '!bg-band' : ''}`}>
      <View className="flex-row items-center">
        <View className="flex-1">
          {onPick && qty > 0 ? (
            <Checkbox
              label={locale.list([name, locale.number(qty)])}
              checked={isPicked}
              onChange={(checked) => {
                feelTap();
                onPick(checked);
              }}
            >
              {item}
            </Checkbox>
          ) : (
            item
          )}
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            color="deep"
            label={locale.t('counter.editLine', { name })}
            onPress={onEdit}
            className="-me-3"
          />
        )}
      </View>
      {line.shortQty > 0 && (
        <Text bold size="detail" tone="danger">
          {locale.list([locale.t('counter.ordered', { units: line.qty }), shortsText(locale, line)])}
        </Text>
      )}
    </Card>
  );
}
