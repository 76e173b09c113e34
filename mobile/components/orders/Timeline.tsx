import type { Order } from '@dental/core/api/orders';
import { spellOut } from '@dental/core/orders/amendments';
import { timelineOf, type Step } from '@dental/core/orders/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';
import type { ColorName } from '@/theme';
import { amendmentWords } from './amendment-words';

/** A customer may add a whole kit, and knows what they did. */
const MOST_OWN_CHANGES = 4;

const REACHED = { icon: 'checkmark-circle', color: 'accent' } as const;
const STOPPED = { icon: 'close-circle', color: 'danger' } as const;
const CHANGED = { icon: 'information-circle', color: 'warning' } as const;
const AHEAD = { icon: 'ellipse-outline', color: 'glow' } as const;

const STEPS = {
  placed: { ...REACHED, label: 'status.placed' },
  preparing: { ...REACHED, label: 'status.preparing' },
  ready: { ...REACHED, label: 'status.ready' },
  collected: { ...REACHED, label: 'status.collected' },
  cancelled: { ...STOPPED, label: 'status.cancelled' },
  no_show: { ...STOPPED, label: 'status.no_show' },
  rescheduled: { ...CHANGED, label: 'orders.rescheduled' },
  short: { ...CHANGED, label: 'orders.short' },
  changed: { ...CHANGED, label: 'orders.changed' },
  cash_corrected: { ...CHANGED, label: 'orders.cash_corrected' },
} as const satisfies Record<Step['kind'], { icon: IconName; color: ColorName; label: string }>;

function StepRow({
  step: { kind, when, changes = [], byBranch },
  isLast,
}: {
  step: Step;
  isLast: boolean;
}): ReactElement {
  const locale = useLocale();
  const { t, slot } = locale;
  const amendments = spellOut(changes);
  const shown = byBranch ? amendments : amendments.slice(0, MOST_OWN_CHANGES);
  const { icon, color } = when ? STEPS[kind] : AHEAD;
  return (
    <View role="listitem" className="flex-row gap-gap">
      <View className="items-center">
        <Icon name={icon} size={22} color={color} />
        {!isLast && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-gap'}`}>
        <Text size="detail" bold={Boolean(when)} tone={when ? 'ink' : 'muted'}>
          {t(byBranch ? 'orders.changedByBranch' : STEPS[kind].label)}
        </Text>
        {shown.map((amendment) => (
          <Text key={amendment.item.variantId} size="detail">
            {amendmentWords(locale, amendment)}
          </Text>
        ))}
        {amendments.length > shown.length && (
          <Text size="detail">{t('orders.moreChanges', { more: amendments.length - shown.length })}</Text>
        )}
        <Text size="caption" tone="muted">
          {when ? slot(when) : t('orders.notYet')}
        </Text>
      </View>
    </View>
  );
}

export function Timeline({ order }: { order: Order }): ReactElement {
  const steps = timelineOf(order);
  return (
    <Panel title={useLocale().t('orders.timeline')}>
      <View role="list">
        {steps.map((step, index) => (
          <StepRow key={index} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Panel>
  );
}
