import type { ReactElement, ReactNode } from 'react';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { useLocale } from '@/i18n/use-locale';

interface FormScreenProps {
  title: string;
  form: { hasFaults: boolean; check: () => boolean };
  save: { isPending: boolean; error: Error | null };
  onSave: () => void;
  children: ReactNode;
}

export function FormScreen({ title, form, save, onSave, children }: FormScreenProps): ReactElement {
  const { t } = useLocale();
  const bar = (
    <BottomBar problem={form.hasFaults ? t('admin.fixFields') : save.error?.message}>
      <Button label={t('common.save')} busy={save.isPending} onPress={() => form.check() && onSave()} />
    </BottomBar>
  );
  return (
    <Screen band={<TitleBand title={title} back />} bar={bar}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

interface AwaitedFormProps<Data> {
  title: string;
  query: { data: Data | null | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Stands in for a form until the row that it edits has arrived. */
export function AwaitedForm<Data>({ title, query, children }: AwaitedFormProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen band={<TitleBand title={title} back />}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
