import { ask } from '@/components/ui/dialog';
import { currentLocale } from '@/i18n/use-locale';

// News that must stay until it is read, even if the control that caused it has gone.

export function tellFailure(error: Error): void {
  void ask({ title: currentLocale().t('counter.notChanged'), message: error.message });
}
