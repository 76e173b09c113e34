import type { OrderLine } from '@dental/core/api/orders';
import { swapChoices } from '@dental/core/counter/swaps';
import { fromDecimal } from '@dental/core/money';
import { useEffect, useState, type ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useCatalog } from '@/data/catalog';
import { syncShop } from '@/data/stock';
import { useLocale } from '@/i18n/use-locale';
import { itemName } from '../wording';
import { unitsToPack } from './lines';
import { ShortForm, type ShortFormProps } from './ShortForm';
import { SwapForm } from './SwapForm';

interface LineSheetProps {
  orderId: string;
  line: OrderLine;
  shorts: ShortFormProps['shorts'];
  onClose: () => void;
}

export function LineSheet({ orderId, line, shorts, onClose }: LineSheetProps): ReactElement {
  const locale = useLocale();
  const catalog = useCatalog();
  const [tab, setTab] = useState<'short' | 'swap'>('short');
  const choices =
    catalog && unitsToPack(line) > 0
      ? swapChoices(catalog, line.variantId, fromDecimal(line.priceSnapshot))
      : [];
  // Both forms quote the stock.
  useEffect(() => void syncShop(), []);
  return (
    <Sheet title={itemName(locale, line)} onClose={onClose}>
      {choices.length > 0 && (
        <UnderlineTabs
          tabs={(['short', 'swap'] as const).map((value) => ({
            value,
            label: locale.t(`counter.${value}Tab`),
          }))}
          selected={tab}
          onSelect={setTab}
        />
      )}
      {tab === 'swap' && choices.length > 0 ? (
        <SwapForm orderId={orderId} line={line} choices={choices} onDone={onClose} />
      ) : (
        <ShortForm line={line} shorts={shorts} onDone={onClose} />
      )}
    </Sheet>
  );
}
