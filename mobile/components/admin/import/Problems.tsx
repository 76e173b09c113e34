import type { ImportProblems } from '@dental/core/api/price-lists';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/use-locale';

export function Problems({ problems, problemCount }: ImportProblems): ReactElement {
  const { t } = useLocale();
  return (
    <Panel title={t('priceList.notImported')}>
      {problems.map(({ message }, index) => (
        <Notice key={index} kind="error" message={message} />
      ))}
      {problemCount > problems.length && (
        <Text size="detail" tone="muted">
          {t('priceList.andMore', { more: problemCount - problems.length })}
        </Text>
      )}
    </Panel>
  );
}
