import { isQuestion } from '@dental/core/admin/answers';
import type { EntryGroup, ImportPreview } from '@dental/core/api/price-lists';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { Divider, Panel } from '@/components/ui/Panel';
import { Loading } from '@/components/ui/states';
import { Text } from '@/components/ui/Text';
import { useGroupEntries } from '@/data/price-lists';
import { useLocale } from '@/i18n/use-locale';
import { EntryRow, YesOrNo } from './EntryRow';
import type { Decisions } from './use-decisions';

const SHOWN_AT_FIRST = 3;

interface GroupProps {
  group: EntryGroup;
  decisions: Decisions;
}

function GroupLead({ group: { sort, title, count }, decisions }: GroupProps): ReactElement | null {
  const { t } = useLocale();
  if (sort === 'doubtful_kind' || sort === 'unknown_kind')
    return (
      <Text size="detail" tone="muted">
        {t('priceList.mendLater')}
      </Text>
    );
  if (!isQuestion(sort) || count === 1) return null;
  const given = decisions.made.answers?.[sort];
  return (
    <YesOrNo
      isForAll
      label={title}
      answer={given?.each ? undefined : given?.all}
      onAnswer={(isYes) => decisions.answerAll(sort, isYes)}
    />
  );
}

export function GroupPanel({ group, decisions, onOpen }: GroupProps & { onOpen: () => void }): ReactElement {
  const { t } = useLocale();
  const { sort, title, count, entries } = group;
  const seeAll = t('priceList.seeAll', { all: count });
  return (
    <Panel title={title}>
      <GroupLead group={group} decisions={decisions} />
      {entries.slice(0, SHOWN_AT_FIRST).map((entry) => (
        <Fragment key={entry.id}>
          <Divider />
          <EntryRow sort={sort} entry={entry} decisions={decisions} />
        </Fragment>
      ))}
      {count > SHOWN_AT_FIRST && (
        <Button compact look="outline" label={seeAll} spokenLabel={`${seeAll}: ${title}`} onPress={onOpen} />
      )}
    </Panel>
  );
}

export function WholeGroup({
  preview,
  group,
  decisions,
}: GroupProps & { preview: ImportPreview }): ReactElement {
  const { t } = useLocale();
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useGroupEntries(preview, group);
  const fetchMore = (): void => void (hasNextPage && !isFetching && fetchNextPage());
  const footer = error ? (
    <Notice kind="error" message={error.message}>
      <Button compact look="outline" label={t('common.retry')} busy={isFetching} onPress={fetchMore} />
    </Notice>
  ) : hasNextPage ? (
    <Loading />
  ) : null;
  return (
    <CardList
      data={data}
      extraData={decisions.made}
      keyExtractor={({ id }) => id}
      onEndReached={fetchMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View className="pb-gap">
          <GroupLead group={group} decisions={decisions} />
        </View>
      }
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <View className="gap-gap">
          <EntryRow sort={group.sort} entry={item} decisions={decisions} />
          <Divider />
        </View>
      )}
    />
  );
}
