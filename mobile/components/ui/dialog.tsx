import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { TopLayer } from '@/device/TopLayer';
import { useLocale } from '@/i18n/use-locale';
import { Button } from './Button';
import { KEYBOARD_SCROLLABLE } from './keyboard-scrollable';
import { TapShield } from './tap-shield';
import { Heading, Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** Without it the dialog only informs. */
  confirmLabel?: string;
  dismissLabel?: string;
  destructive?: boolean;
}

const useDialog = create<{ open: (Question & { answer: (confirmed: boolean) => void }) | null }>(() => ({
  open: null,
}));

/** The app's one dialog, since `Alert.alert` does nothing in a browser. */
export function ask(question: Question): Promise<boolean> {
  useDialog.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialog.setState({ open: null });
      resolve(confirmed);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}

export function DialogOutlet(): ReactElement | null {
  const { t } = useLocale();
  const { open } = useDialog();
  if (!open) return null;
  const { title, message, confirmLabel, dismissLabel, destructive, answer } = open;
  return (
    <TopLayer label={title} onClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim p-gutter">
        <View className="max-h-[85%] w-full max-w-[400px] gap-gap rounded-card bg-page p-gutter">
          <Heading>{title}</Heading>
          {message && (
            <ScrollView {...KEYBOARD_SCROLLABLE}>
              <Text tone="muted">{message}</Text>
            </ScrollView>
          )}
          {confirmLabel && (
            <Button
              label={confirmLabel}
              look={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
          )}
          <Button
            look="outline"
            label={dismissLabel ?? t(confirmLabel ? 'common.cancel' : 'common.close')}
            onPress={() => answer(false)}
          />
        </View>
      </View>
      <TapShield />
    </TopLayer>
  );
}
