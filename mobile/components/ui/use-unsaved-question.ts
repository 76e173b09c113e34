import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ask } from '@/components/ui/dialog';
import { useLocale } from '@/i18n/use-locale';

/** Asks before going back would throw a form's edits away. */
export function useUnsavedQuestion(isUnsaved: boolean): void {
  const { t } = useLocale();
  const navigation = useNavigation();
  usePreventRemove(isUnsaved, async ({ data }) => {
    const isConfirmed = await ask({
      title: t('common.unsaved'),
      confirmLabel: t('common.leave'),
      dismissLabel: t('common.keepEditing'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
