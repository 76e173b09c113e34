import type { Line } from '@dental/core/orders/lines';
import { useState, type ReactElement } from 'react';
import { KitForm } from '@/components/admin/kits/KitForm';
import { ListFlow } from '@/components/scan/ListFlow';
import { useLocale } from '@/i18n/use-locale';

export default function KitFromListScreen(): ReactElement {
  const { t } = useLocale();
  const [items, setItems] = useState<Line[]>();
  if (items) return <KitForm start={{ items }} isStartUnsaved />;
  return <ListFlow title={t('admin.newKit')} confirmLabel={t('admin.makeKit')} onConfirm={setItems} />;
}
