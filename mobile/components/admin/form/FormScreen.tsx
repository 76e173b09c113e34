import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
  saveLabel?: string;
  /** A second way to save, beside the main one. */
  otherSave?: { label: string; onSave: () => void };
  /** Why saving must wait. */
  wait?: string | false;
  /** Stays in sight above the buttons. */
  summary?: ReactNode;
  children: ReactNode;
}

export function FormScreen(props: FormScreenProps): ReactElement {
  const { title, form, save, onSave, saveLabel, otherSave, wait, summary, children } = props;
  const { t } = useLocale();
  const bar = (
    <BottomBar problem={wait || (form.hasFaults ? t('admin.fixFields') : save.error?.message)}>
      {summary}
      <View className="flex-row flex-wrap gap-2">
        {otherSave && (
          <Button
            look="outline"
            label={otherSave.label}
            disabled={save.isPending}
            onPress={() => form.check() && otherSave.onSave()}
            className="grow"
          />
        )}
        <Button
          label={saveLabel ?? t('common.save')}
          disabled={Boolean(wait)}
          busy={save.isPending}
          onPress={() => form.check() && onSave()}
          className="grow"
        />
      </View>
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
