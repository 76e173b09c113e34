import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ask } from '@/components/ui/dialog';
import { useLocale } from '@/i18n/use-locale';

/** Asks before going back would throw a form's edits away. The result guards a way back that stays on the screen. */
export function useUnsavedQuestion(isUnsaved: boolean): (leave: () => void) => Promise<void> {
  const { t } = useLocale();
  const navigation = useNavigation();
  async function askThen(leave: () => void): Promise<void> {
    const isConfirmed =
      !isUnsaved ||
      (await ask({
        title: t('common.unsaved'),
        confirmLabel: t('common.leave'),
        dismissLabel: t('common.keepEditing'),
        destructive: true,
      }));
    if (isConfirmed) leave();
  }
  usePreventRemove(isUnsaved, ({ data }) => void askThen(() => navigation.dispatch(data.action)));
  return askThen;
}
