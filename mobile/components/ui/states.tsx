import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useLocale } from '@/i18n/use-locale';
import { colors } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-gap px-gutter py-10">
      <View className="h-24 w-24 items-center justify-center rounded-full bg-card">
        <Icon name={icon} size={44} />
      </View>
      <Heading center>{title}</Heading>
      {message ? (
        <Text center tone="muted">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </View>
  );
}

/** For a screen's whole body, where large text on a small phone would push the action under the bottom bar. */
export function EmptyPage(props: EmptyStateProps & { action: ButtonProps }): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }} keyboardShouldPersistTaps="handled">
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function Loading(): ReactElement {
  return (
    <View className="grow items-center justify-center p-10">
      <ActivityIndicator aria-label={useLocale().t('common.loading')} size="large" color={colors.accent} />
    </View>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | null | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Data once there is any, however old; until then a spinner, or the failure with a retry. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactNode {
  const { t } = useLocale();
  if (data !== undefined && data !== null) return children(data);
  if (!error) return <Loading />;
  return (
    <EmptyPage
      icon="cloud-offline"
      title={t('common.loadFailed')}
      message={error.message}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
