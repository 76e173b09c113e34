import { formatIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Heading, Text } from '@/components/ui/Text';
import { useBlockedCustomers, useUnblockCustomer } from '@/data/team';
import { useLocale } from '@/i18n/use-locale';

export function BlockedCustomers(): ReactElement | null {
  const { t } = useLocale();
  const accounts = useBlockedCustomers().data?.accounts ?? [];
  const unblock = useUnblockCustomer();
  if (accounts.length === 0) return null;
  return (
    <View className="gap-gap pt-gutter">
      <Heading>{t('team.blocked')}</Heading>
      {unblock.error && <Notice kind="error" message={unblock.error.message} />}
      {accounts.map(({ id, name, identifier }) => (
        <Card key={id} className="flex-row flex-wrap items-center">
          <View className="flex-1">
            <Text bold>{name}</Text>
            <Text size="detail" tone="muted">
              {leftToRight(formatIdentifier(identifier))}
            </Text>
          </View>
          <Button
            compact
            look="outline"
            label={t('team.unblock')}
            spokenLabel={`${t('team.unblock')}: ${name}`}
            busy={unblock.isPending && unblock.variables.params.id === id}
            onPress={() => unblock.mutate({ params: { id } })}
          />
        </Card>
      ))}
    </View>
  );
}
