import { SECOND } from '@dental/core/duration';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { sizes } from '@/theme';
import { Settling } from './Settling';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Under a list's last card, where the toast would otherwise put Undo in the place of the card's own button. */
export const ROOM_FOR_TOAST = sizes.touch + 2 * sizes.gap;

const SHOWN_FOR = 6 * SECOND;
const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

export function showToast(message: string, action?: Toast['action']): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_FOR);
  useToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastOutlet(): ReactElement | null {
  const { toast } = useToast();
  // An undo belongs to the screen that it was offered on; a plain message may follow the user to the next.
  useEffect(() => () => void (useToast.getState().toast?.action && hideToast()), []);
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      role="status"
      className="absolute bottom-gap left-gutter right-gutter min-h-touch flex-row items-center rounded-box bg-ink ps-4"
    >
      <Text size="detail" tone="page" className="flex-1 py-2 pe-2">
        {message}
      </Text>
      {action && (
        <Settling isNew on={toast}>
          <Tappable
            role="button"
            className="min-h-touch justify-center px-4 active:opacity-70"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text size="detail" tone="page" bold className="underline">
              {action.label}
            </Text>
          </Tappable>
        </Settling>
      )}
    </View>
  );
}
