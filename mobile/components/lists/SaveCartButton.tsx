import type { Line } from '@dental/core/orders/lines';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import { useSaveList } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';
import { ListNameSheet } from './ListNameSheet';

/** `iconOnly` is for a band. */
export function SaveCartButton({ lines, iconOnly }: { lines: Line[]; iconOnly?: boolean }): ReactElement {
  const { t } = useLocale();
  const save = useSaveList();
  const [isNaming, setNaming] = useState(false);
  const button = {
    icon: 'bookmark-outline',
    label: t('lists.saveCart'),
    onPress: () => setNaming(true),
  } as const;

  function finish(): void {
    setNaming(false);
    showToast(t('lists.saved'));
  }

  function submit(name: string): void {
    const body = { name, lines: lines.map(({ variantId, qty }) => ({ variantId, qty })) };
    save.mutate({ body }, { onSuccess: finish });
  }

  return (
    <>
      {iconOnly ? <IconButton {...button} /> : <Button look="outline" {...button} />}
      {isNaming && (
        <ListNameSheet
          title={t('lists.saveCart')}
          saving={save}
          onSave={submit}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
