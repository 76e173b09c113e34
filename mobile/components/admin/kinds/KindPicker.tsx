import { findKinds } from '@dental/core/admin/find-kinds';
import type { Kind } from '@dental/core/kinds/kind';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { Modal, View, type TextInput } from 'react-native';
import { Drawing } from '@/components/drawings/Drawing';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { BottomBar, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/states';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { FindField } from '../form/FindField';

function KindRow({ kind, onPress }: { kind: Kind; onPress: () => void }): ReactElement {
  const { name, pick } = useLocale();
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-gap active:opacity-60"
    >
      <Drawing name={kind.drawing} size={36} />
      <View className="flex-1">
        <Text bold>{name(kind)}</Text>
        <Text size="caption" tone="muted">
          {pick(kind.nameEn, kind.nameAr)}
        </Text>
      </View>
    </Tappable>
  );
}

interface KindPickerProps {
  title: string;
  /** Given a kind's code, or an empty one for none. */
  onPick: (code: string) => void;
  onClose: () => void;
}

/** Searches the whole dictionary. Open for as long as it is rendered. */
export function KindPicker({ title, onPick, onClose }: KindPickerProps): ReactElement {
  const { t } = useLocale();
  const kinds = useCatalog()?.kinds;
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const found = useMemo(() => (kinds && query ? findKinds(kinds, query) : []), [kinds, query]);
  const band = (
    <TitleBand title={title} back={onClose}>
      <FindField ref={field} label={t('admin.findKind')} value={typed} onChangeText={setTyped} />
    </TitleBand>
  );
  const bar = (
    <BottomBar>
      <Button look="outline" label={t('admin.noKindFits')} onPress={() => onPick('')} />
    </BottomBar>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => field.current?.focus()}
      onRequestClose={onClose}
    >
      <Screen band={band} bar={bar}>
        <CardList
          key={query}
          data={found}
          keyExtractor={({ code }) => code}
          renderItem={({ item }) => <KindRow kind={item} onPress={() => onPick(item.code)} />}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t(query ? 'search.noMatches' : 'admin.findKind')}
              message={t('admin.findKindHint')}
            />
          }
        />
      </Screen>
    </Modal>
  );
}
