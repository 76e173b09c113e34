import type { Kit } from '@dental/core/api/catalog';
import type { Catalog } from '@dental/core/catalog/catalog';
import { kitsThatFit, mustAskFaculty } from '@dental/core/orders/faculties';
import { kitsByYear } from '@dental/core/orders/kits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KitCard } from '@/components/cards/KitCard';
import { CardList } from '@/components/ui/CardList';
import { Pill } from '@/components/ui/Pill';
import { EmptyState } from '@/components/ui/states';
import { Heading } from '@/components/ui/Text';
import { useProfile } from '@/data/session';
import { studyYearName } from '@/i18n/study-year';
import { useLocale } from '@/i18n/use-locale';
import { InCartMark } from './InCartMark';
import { KitBanner } from './KitBanner';
import { useKit, type KitProps } from './use-kit';

function OtherKit(props: KitProps): ReactElement {
  const { title, summary, add, open } = useKit(props);
  return (
    <KitCard title={title} summary={summary} onOpen={open} onAdd={add}>
      <InCartMark {...props} tone="deep" />
    </KitCard>
  );
}

function NoKit({ title }: { title: string }): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="school"
      title={title}
      message={t('kits.noKitHelp')}
      action={{ icon: 'camera', label: t('kits.scan'), onPress: () => router.push('/scan') }}
    />
  );
}

interface YearProps {
  catalog: Catalog;
  year: number;
  kits: Kit[];
  isOwn: boolean;
  /** The one that Home shows. */
  ownKit?: Kit;
}

function Year({ catalog, year, kits, isOwn, ownKit }: YearProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const yearName = studyYearName(locale, year);
  if (kits.length === 0) return <NoKit title={t('kits.noKit', { year: yearName })} />;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Heading>{yearName}</Heading>
        {isOwn && <Pill color="deep" label={t('kits.yourYear')} />}
      </View>
      {isOwn && ownKit && <KitBanner catalog={catalog} kit={ownKit} />}
      {kits.map((kit) => kit !== ownKit && <OtherKit key={kit.id} catalog={catalog} kit={kit} />)}
    </View>
  );
}

export function KitsByYear({ catalog }: { catalog: Catalog }): ReactElement {
  const { t } = useLocale();
  const student = useProfile() ?? { studyYear: null };
  const ownYear = student.studyYear;
  const [ownKit] = mustAskFaculty(catalog.kits, student) ? [] : kitsThatFit(catalog.kits, student);
  return (
    <CardList
      data={kitsByYear(catalog.kits, ownYear).filter(({ year, kits }) => year === ownYear || kits.length > 0)}
      ListEmptyComponent={<NoKit title={t('kits.noKitShort')} />}
      keyExtractor={({ year }) => String(year)}
      renderItem={({ item }) => (
        <Year catalog={catalog} {...item} isOwn={item.year === ownYear} ownKit={ownKit} />
      )}
    />
  );
}
