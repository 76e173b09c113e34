import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useShopAlerts } from '@/data/team';

/** What a manager must know of the server, such as a failed backup. Staff see nothing. */
export function ShopAlerts(): ReactElement | null {
  const alerts = useShopAlerts();
  if (alerts.length === 0) return null;
  return (
    <View className="gap-2 px-gutter pt-gap">
      {alerts.map(({ kind, message }) => (
        <Notice key={kind} kind="warning" message={message} />
      ))}
    </View>
  );
}
