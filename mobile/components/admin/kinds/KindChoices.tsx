import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Choice, Choices } from '@/components/ui/Choice';
import { useCatalog } from '@/data/catalog';
import { useLocale } from '@/i18n/use-locale';
import { KindPicker } from './KindPicker';

const MOST_OFFERED = 3;

interface KindChoicesProps {
  /** The product's name. */
  subject: string;
  /** Codes, the likeliest first. */
  likely: string[];
  /** What a person has chosen: a code, or an empty one for none. A guess is never shown as chosen. */
  chosen?: string;
  onChoose: (code: string) => void;
}

/** The likeliest kinds in one tap, and the rest of the dictionary in two. */
export function KindChoices({ subject, likely, chosen, onChoose }: KindChoicesProps): ReactElement {
  const { t, name } = useLocale();
  const catalog = useCatalog();
  const [isPicking, setPicking] = useState(false);
  const offered = new Set([
    ...[...new Set(likely)].slice(0, MOST_OFFERED),
    ...(chosen === undefined ? [] : [chosen]),
  ]);
  const title = subject ? t('admin.kindOf', { name: subject }) : t('admin.item');
  return (
    <View className="items-start gap-1">
      {offered.size > 0 && (
        <View className="self-stretch">
          <Choices label={title}>
            {[...offered].map((code) => {
              const kind = catalog?.kindByCode.get(code);
              return (
                <Choice
                  key={code}
                  label={kind ? name(kind) : code || t('admin.noKind')}
                  selected={code === chosen}
                  onPress={() => onChoose(code)}
                  className="max-w-full"
                />
              );
            })}
          </Choices>
        </View>
      )}
      <Button
        compact
        look="link"
        icon="search"
        label={t('admin.findKind')}
        spokenLabel={subject ? `${t('admin.findKind')}: ${subject}` : undefined}
        onPress={() => setPicking(true)}
        className="-ms-4"
      />
      {isPicking && (
        <KindPicker
          title={title}
          onClose={() => setPicking(false)}
          onPick={(code) => {
            setPicking(false);
            onChoose(code);
          }}
        />
      )}
    </View>
  );
}
