import type { Order, OrderLine } from '@dental/core/api/orders';
import { useEffect, useState, type ReactElement } from 'react';
import { WithCatalog } from '@/components/products/WithCatalog';
import { Sheet } from '@/components/ui/Sheet';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { syncShop } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { NeedsServer } from '../NeedsServer';
import { itemName } from '../wording';
import { ReplaceForm } from './ReplaceForm';
import { ShortForm, type ShortFormProps } from './ShortForm';

const TABS = ['short', 'replace'] as const;
export type LineTab = (typeof TABS)[number];

interface LineSheetProps {
  order: Order;
  line: OrderLine;
  firstTab: LineTab;
  shorts: ShortFormProps['shorts'];
  onClose: () => void;
}

export function LineSheet({ order, line, firstTab, shorts, onClose }: LineSheetProps): ReactElement {
  const locale = useLocale();
  const [tab, setTab] = useState(firstTab);
  // Only what is in stock is offered as a replacement.
  useEffect(() => void syncShop(), []);
  return (
    <Sheet title={itemName(locale, line)} onClose={onClose}>
      <NeedsServer />
      <UnderlineTabs
        tabs={TABS.map((value) => ({ value, label: locale.t(`counter.${value}Tab`) }))}
        selected={tab}
        onSelect={setTab}
      />
      {tab === 'replace' ? (
        <WithCatalog>
          {(catalog) => <ReplaceForm catalog={catalog} order={order} line={line} onDone={onClose} />}
        </WithCatalog>
      ) : (
        <ShortForm line={line} shorts={shorts} onDone={onClose} />
      )}
    </Sheet>
  );
}
