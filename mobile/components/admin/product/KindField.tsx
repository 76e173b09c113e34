import type { ReactElement } from 'react';
import { Labelled } from '@/components/ui/Field';
import { useLikelyKinds } from '@/data/admin';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import type { Form } from '../form/use-form';
import { KindChoices } from '../kinds/KindChoices';
import type { ProductDraft } from './product-draft';
import { useSettled } from './use-settled';

/** Offers the kinds that the typed name may mean. Left alone, a new product takes the likeliest. */
export function KindField({ form: { draft, change } }: { form: Form<ProductDraft> }): ReactElement {
  const { t } = useLocale();
  const catalog = useCatalog();
  const likely = useLikelyKinds(
    useSettled(`${draft.nameEn} ${draft.nameAr}`.trim()),
    useSettled(draft.brand),
  );
  const codes = likely?.codes ?? [];
  const guess = draft.kindDoubtful ? draft.item : undefined;
  const told = likely?.sure ? codes[0] : undefined;
  return (
    <Labelled label={t('admin.item')} hint={t(guess ? 'admin.itemGuessed' : 'admin.itemHint')}>
      <KindChoices
        subject=""
        likely={guess ? [guess, ...codes] : codes}
        chosen={guess ? undefined : (draft.item ?? told)}
        onChoose={(item) =>
          change({
            item,
            kindDoubtful: false,
            ...(item !== draft.item && { personalSize: catalog?.kindByCode.get(item)?.worn ?? false }),
          })
        }
      />
    </Labelled>
  );
}
