import { LONGEST_QUERY } from '@dental/core/search/engine';
import { useRef, type ReactElement, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { usePastedLines } from '@/device/pasted-lines';
import { usesScreenKeyboard } from '@/device/screen-keyboard';
import { useLocale } from '@/i18n/use-locale';
import { PILL } from '@/components/catalog/SearchPill';
import type { TypedQuery } from './use-typed-query';

interface SearchFieldProps {
  typed: TypedQuery;
  onSubmit?: () => void;
  /** Takes a paste of several lines, which is a list and no query. */
  onLines?: (text: string) => void;
  /** For a caller that gives the field its first focus; otherwise it takes it on appearing. */
  ref?: RefObject<TextInput | null>;
}

export function SearchField({ typed, onSubmit, onLines, ref }: SearchFieldProps): ReactElement {
  const { t } = useLocale();
  const ownRef = useRef<TextInput>(null);
  const input = ref ?? ownRef;
  const pasting = usePastedLines(input, typed.type, onLines);

  function clear(): void {
    typed.submit('');
    input.current?.focus();
  }

  function submit(): void {
    typed.submit(typed.text);
    onSubmit?.();
  }

  return (
    <View className={`${PILL} border-accent`}>
      <Icon name="search" size={20} />
      <Input
        ref={input}
        autoFocus={!ref}
        aria-label={t('search.title')}
        placeholder={t('search.placeholder')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LONGEST_QUERY}
        value={typed.text}
        onChangeText={typed.type}
        onSubmitEditing={submit}
        // Not `submitBehavior`, which a browser ignores.
        blurOnSubmit={usesScreenKeyboard()}
        // Tab ends the pause, or the focus would reach results that are covered or about to go.
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Tab' && typed.submit(typed.text)}
        {...pasting}
        className="min-h-touch min-w-0 flex-1 web:!outline-none"
      />
      {typed.text !== '' && (
        <IconButton icon="close-circle" color="muted" label={t('search.clear')} onPress={clear} />
      )}
    </View>
  );
}
