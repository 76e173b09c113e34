import { MAX_LOOKUP_LENGTH } from '@dental/core/api/counter';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { onStrayTyping } from '@/device/stray-typing';
import { useLocale } from '@/i18n/use-locale';

interface LookupFieldProps {
  text: string;
  onChange: (text: string) => void;
  onEnter: (text: string) => void;
}

export function LookupField({ text, onChange, onEnter }: LookupFieldProps): ReactElement {
  const { t } = useLocale();
  const input = useRef<TextInput>(null);
  // A USB scanner types wherever the focus happens to be, and its code must not join an earlier search.
  const takeOver = useCallback(() => {
    input.current?.clear();
    input.current?.focus();
  }, []);
  useFocusEffect(useCallback(() => onStrayTyping(takeOver), [takeOver]));
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-line bg-page ps-4 web:focus-within:border-accent">
      <Icon name="search" size={20} />
      <Input
        ref={input}
        aria-label={t('counter.lookup')}
        placeholder={t('counter.lookup')}
        value={text}
        // A browser selects a moment after the focus, which would swallow a scanner's first keys.
        selectTextOnFocus={Platform.OS !== 'web'}
        maxLength={MAX_LOOKUP_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => onEnter(nativeEvent.text)}
        className="h-touch min-w-0 flex-1 web:!outline-none"
      />
      {text ? (
        <IconButton icon="close" label={t('counter.clearLookup')} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}
