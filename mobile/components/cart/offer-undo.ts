import { showToast } from '@/components/ui/toast';
import type { Undo } from '@/data/cart';
import { i18n } from '@/i18n';

export function offerUndo(message: string, undo: Undo): void {
  showToast(message, { label: i18n.t('common.undo'), onPress: undo });
}
