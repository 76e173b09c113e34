import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/ui/CardList';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import type { Paper, PaperRow } from './paper';

function Row({ label, details = [], value, standsOut, orderId }: PaperRow): ReactElement {
  const look = `min-h-touch flex-row items-center gap-2 border-b border-line py-2 ${standsOut ? '-mx-2 bg-warning-tint px-2' : ''}`;
  const content = (
    <>
      <View className="flex-1">
        <View className="flex-row items-baseline gap-gap">
          <Text className="flex-1">{label}</Text>
          <Text bold tone={standsOut ? 'warning' : 'deep'}>
            {value}
          </Text>
        </View>
        {details.map((detail, index) => (
          <Text key={index} size="detail" tone="muted">
            {detail}
          </Text>
        ))}
      </View>
      {orderId && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!orderId) return <View className={look}>{content}</View>;
  return (
    <Tappable
      role="button"
      onPress={() => router.push(`/counter/${orderId}`)}
      className={`${look} active:opacity-70`}
    >
      {content}
    </Tappable>
  );
}

/** A printable page's sections, on screen. */
export function PaperView({ paper }: { paper: Paper }): ReactElement {
  const rows = paper.sections.flatMap(({ title, rows }) =>
    rows.map((row, index) => ({ row, title: index === 0 && title })),
  );
  return (
    <CardList
      data={rows}
      ItemSeparatorComponent={null}
      renderItem={({ item: { row, title }, index }) => (
        <>
          {title && <Heading className={index > 0 ? 'pb-1 pt-gutter' : 'pb-1'}>{title}</Heading>}
          <Row {...row} />
        </>
      )}
    />
  );
}
