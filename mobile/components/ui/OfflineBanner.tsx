import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useConnection, useOnline } from '@/data/connection';
import { useLocale } from '@/i18n/use-locale';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why the server can't be used. What the device holds, such as a pickup pass, stays in view under it. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useLocale();
  const isOutdated = useConnection(({ isAppOutdated }) => isAppOutdated);
  if (useOnline() && !isOutdated) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-ink px-gutter py-1">
      <Icon name={isOutdated ? 'download-outline' : 'cloud-offline'} size={16} color="page" />
      <Text size="detail" tone="page" className="shrink">
        {t(isOutdated ? 'common.outdated' : 'common.offline')}
      </Text>
    </View>
  );
}
