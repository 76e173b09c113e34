import type { Catalog } from '@dental/core/catalog/catalog';
import { facultiesOfYear, kitsThatFit, mustAskFaculty } from '@dental/core/orders/faculties';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FacultyChoices } from '@/components/study/FacultyChoices';
import { LastAttemptNotice } from '@/components/checkout/LastAttemptNotice';
import { NextPickup } from '@/components/orders/NextPickup';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { useProfile } from '@/data/session';
import { studyYearName } from '@/i18n/study-year';
import { useLocale } from '@/i18n/use-locale';
import { InCartMark } from './InCartMark';
import { useKit, type KitProps } from './use-kit';

interface ActionBannerProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  link?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Shown last, so that the buttons stay under the thumb when it appears. */
  mark?: ReactNode;
}

function ActionBanner({ icon, title, message, action, link, mark }: ActionBannerProps): ReactElement {
  return (
    <Banner picture={<Icon name={icon} size={44} color="page" />}>
      <Heading tone="page">{title}</Heading>
      <Text size="detail" tone="page">
        {message}
      </Text>
      <View className="mt-2 flex-row flex-wrap items-center gap-x-gap">
        {action && <Button compact look="light" {...action} />}
        {link && (
          <Tappable
            role="button"
            onPress={link.onPress}
            className="min-h-touch justify-center active:opacity-70"
          >
            <Text size="detail" tone="page" bold className="underline">
              {link.label}
            </Text>
          </Tappable>
        )}
      </View>
      {mark}
    </Banner>
  );
}

export function KitBanner(props: KitProps): ReactElement {
  const { t } = useLocale();
  const { title, summary, add, open } = useKit(props);
  return (
    <ActionBanner
      icon="medkit"
      title={title}
      message={summary}
      action={add && { icon: 'add', label: t('kits.add'), onPress: add }}
      link={{ label: t('kits.details'), onPress: open }}
      mark={<InCartMark {...props} tone="page" />}
    />
  );
}

/** The kit of the user's year or another way to fill a cart. Scanning has its own entry, just below. */
function FirstStepBanner({ catalog }: { catalog: Catalog }): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const student = useProfile() ?? { studyYear: null };
  const year = student.studyYear;
  const [kit] = kitsThatFit(catalog.kits, student);
  if (mustAskFaculty(catalog.kits, student))
    return (
      <Panel title={t('faculty.question')}>
        <Text size="detail" tone="muted">
          {t('faculty.why')}
        </Text>
        <FacultyChoices faculties={facultiesOfYear(catalog.kits, year)} />
      </Panel>
    );
  if (kit) return <KitBanner catalog={catalog} kit={kit} />;
  if (year && catalog.kits.length === 0) return null;
  return year ? (
    <ActionBanner
      icon="school"
      title={t('kits.noKit', { year: studyYearName(locale, year) })}
      message={t('kits.otherYears')}
      action={{ label: t('kits.allKits'), onPress: () => router.navigate('/kits') }}
    />
  ) : (
    <ActionBanner
      icon="clipboard"
      title={t('kits.restock')}
      message={t('kits.restockHelp')}
      action={{ icon: 'bookmark', label: t('kits.myLists'), onPress: () => router.navigate('/lists') }}
    />
  );
}

/** Home's banner. An order under way, or one whose reply was lost, comes first, so that no kit is ordered twice. */
export function YearKitBanner({ catalog }: { catalog: Catalog }): ReactElement {
  return (
    <View className="gap-gap">
      <LastAttemptNotice />
      <NextPickup />
      <FirstStepBanner catalog={catalog} />
    </View>
  );
}
