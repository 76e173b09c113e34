import { LONGEST_QUERY } from '@dental/core/search/engine';
import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { useLocale } from '@/i18n/use-locale';
import { PILL } from './SearchPill';
import type { TypedQuery } from './use-typed-query';

export function SearchField({ typed, onSubmit }: { typed: TypedQuery; onSubmit?: () => void }): ReactElement {
  const { t } = useLocale();
  const input = useRef<TextInput>(null);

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
        autoFocus
        aria-label={t('search.title')}
        placeholder={t('search.placeholder')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LONGEST_QUERY}
        value={typed.text}
        onChangeText={typed.type}
        onSubmitEditing={submit}
        className="min-h-touch min-w-0 flex-1 web:!outline-none"
      />
      {typed.text !== '' && (
        <IconButton icon="close-circle" color="muted" label={t('search.clear')} onPress={clear} />
      )}
    </View>
  );
}
