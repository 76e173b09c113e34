import { ask } from '@/components/ui/dialog';
import { isRefusal } from '@/data/api-error';
import { currentLocale } from '@/i18n/use-locale';

/** Whether a save was refused for a stale stamp, and the manager wants theirs to stand all the same. */
export async function askToOverwrite(error: Error): Promise<boolean> {
  if (!isRefusal(error, 'edited_elsewhere')) return false;
  return ask({ title: error.message, confirmLabel: currentLocale().t('admin.overwrite'), destructive: true });
}
