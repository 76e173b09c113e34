import type { OrderLine } from '@dental/core/api/orders';
import { unitsLeft } from '@dental/core/orders/lines';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { feelTap } from '@/device/haptics';
import { useLocale } from '@/i18n/use-locale';
import { itemName, shortsText } from '../wording';
import { ItemToPick } from '../ShelfList';

interface PackingLineProps {
  line: OrderLine;
  isPicked: boolean;
  isUnsent: boolean;
  /** How many more units of it the open orders want than there are. */
  lacking?: number;
  onPick?: (isPicked: boolean) => void;
  onEdit?: () => void;
  onReplace?: () => void;
}

export function PackingLine({
  line,
  isPicked,
  isUnsent,
  lacking,
  onPick,
  onEdit,
  onReplace,
}: PackingLineProps): ReactElement {
  const locale = useLocale();
  const name = itemName(locale, line);
  const qty = unitsLeft(line);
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
      {isUnsent && (
        <Text bold size="detail" tone="deep">
          {locale.t('counter.unsent')}
        </Text>
      )}
      {lacking !== undefined && (
        <Text bold size="detail" tone="danger">
          {locale.t('goods.lacking', { units: lacking })}
        </Text>
      )}
      {line.shortQty > 0 && (
        <View className="flex-row items-center gap-2">
          <Text bold size="detail" tone="danger" className="flex-1">
            {locale.list([locale.t('counter.ordered', { units: line.qty }), shortsText(locale, line)])}
          </Text>
          {onReplace && (
            <Button
              compact
              look="outline"
              icon="swap-horizontal"
              label={locale.t('counter.replaceTab')}
              spokenLabel={locale.t('goods.replaceLine', { name })}
              onPress={onReplace}
            />
          )}
        </View>
      )}
    </Card>
  );
}
