import { useState, type ReactElement } from 'react';
import { BranchPanel } from '@/components/branch/BranchPanel';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { Loaded } from '@/components/ui/states';
import { useBranch } from '@/data/branch';
import { useLocale } from '@/i18n/use-locale';

export function BranchRow(): ReactElement {
  const { t } = useLocale();
  const query = useBranch();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MenuRow icon="storefront-outline" label={t('profile.branch')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('profile.branch')} onClose={() => setOpen(false)}>
          <Loaded query={query}>{() => <BranchPanel />}</Loaded>
        </Sheet>
      )}
    </>
  );
}
