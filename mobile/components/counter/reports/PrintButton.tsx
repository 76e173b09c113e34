import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { usePrint, type Papers } from './use-print';

export function PrintButton({ label, papers }: { label: string; papers: Papers }): ReactElement {
  const print = usePrint();
  return <IconButton icon="print-outline" label={label} onPress={() => print(papers)} className="-me-2" />;
}
