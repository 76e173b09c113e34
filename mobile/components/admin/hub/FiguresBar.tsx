import { isTenfold } from '@dental/core/admin/figures';
import type { AffectedOrder } from '@dental/core/api/stock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tellAffected } from '@/components/orders/tell-affected';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { BottomBar } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { useCatalog } from '@/data/catalog';
import { useSaveFigures } from '@/data/figures';
import { useLocale } from '@/i18n/use-locale';
import type { FigureEdits } from './use-figure-edits';

const MOST_NAMED = 5;

export function FiguresBar({ edits }: { edits: FigureEdits }): ReactElement | null {
  const { t, name, list } = useLocale();
  const catalog = useCatalog();
  const save = useSaveFigures();
  const { changes, faults } = edits;
  if (changes.length === 0) return null;

  // A search may be hiding the rows, so they are named.
  const namesOf = (some: typeof changes): string =>
    list(
      some.slice(0, MOST_NAMED).flatMap(({ variantId }) => {
        const product = catalog?.offerByVariantId.get(variantId)?.product;
        return product ? name(product) : [];
      }),
    );

  async function send(): Promise<void> {
    const leaps = changes.filter(isTenfold);
    const question = { title: t('admin.tenfold'), message: namesOf(leaps), confirmLabel: t('common.save') };
    if (leaps.length > 0 && !(await ask(question))) return;
    const affected: AffectedOrder[] = [];
    const saved = (done: typeof changes): void => {
      edits.drop(done);
      if (done.length > 0) showToast(t('admin.figuresSaved', { changes: done.length }));
      tellAffected(affected);
    };
    save.mutate({
      edits: changes,
      outcomes: { saved, moved: edits.rebase, affected: (orders) => affected.push(...orders) },
    });
  }

  async function discard(): Promise<void> {
    const question = { title: t('admin.discardAll'), confirmLabel: t('admin.discard'), destructive: true };
    if (!(await ask(question))) return;
    edits.drop(changes);
    save.reset();
  }

  const moved = changes.filter(({ hasMoved }) => hasMoved);
  const problem =
    faults.length > 0
      ? t('admin.figuresWrong', { names: namesOf(faults) })
      : (save.error?.message ?? (moved.length > 0 && t('admin.figuresMoved', { names: namesOf(moved) })));
  return (
    <BottomBar problem={problem}>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button look="outline" label={t('admin.discard')} disabled={save.isPending} onPress={discard} />
        <Button
          label={t('admin.saveFigures', { changes: changes.length })}
          disabled={faults.length > 0}
          busy={save.isPending}
          onPress={send}
        />
      </View>
    </BottomBar>
  );
}
