import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { useCartLines } from '@/data/cart';
import { useSaveList } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';
import { ListNameSheet } from './ListNameSheet';

export function SaveCartBar(): ReactElement | null {
  const { t } = useLocale();
  const lines = useCartLines();
  const save = useSaveList();
  const [isNaming, setNaming] = useState(false);
  if (lines.length === 0) return null;

  function finish(): void {
    setNaming(false);
    showToast(t('lists.saved'));
  }

  return (
    <BottomBar>
      <Button
        look="outline"
        icon="bookmark-outline"
        label={t('lists.saveCart')}
        onPress={() => setNaming(true)}
      />
      {isNaming && (
        <ListNameSheet
          title={t('lists.saveCart')}
          saving={save}
          onSave={(name) => save.mutate({ body: { name, lines } }, { onSuccess: finish })}
          onClose={() => setNaming(false)}
        />
      )}
    </BottomBar>
  );
}
