import type { SavedList } from '@dental/core/api/lists';
import { useState, type ReactElement } from 'react';
import { goBack } from '@/components/ui/Band';
import { ask } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import { useDeleteList, useRenameList } from '@/data/lists';
import { useLocale } from '@/i18n/use-locale';
import { ListNameSheet } from './ListNameSheet';

export function ListActions({ list }: { list: SavedList }): ReactElement {
  const { t } = useLocale();
  const [isNaming, setNaming] = useState(false);
  const rename = useRenameList();
  const deletion = useDeleteList();
  const params = { id: list.id };
  const stopNaming = (): void => setNaming(false);

  async function askToDelete(): Promise<void> {
    const isConfirmed = await ask({
      title: t('lists.deleteQuestion', { name: list.name }),
      message: t('lists.deleteHint'),
      confirmLabel: t('lists.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(
      { params },
      {
        onSuccess: () => {
          goBack();
          showToast(t('lists.deleted'));
        },
        onError: (error) => showToast(error.message),
      },
    );
  }

  return (
    <>
      <IconButton icon="create-outline" label={t('lists.rename')} onPress={() => setNaming(true)} />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('lists.delete')}
        disabled={deletion.isPending}
        onPress={() => void askToDelete()}
        className="-me-3"
      />
      {isNaming && (
        <ListNameSheet
          title={t('lists.rename')}
          initialName={list.name}
          saving={rename}
          onSave={(name) => rename.mutate({ params, body: { name } }, { onSuccess: stopNaming })}
          onClose={stopNaming}
        />
      )}
    </>
  );
}
