import {
  listColumn,
  type LayoutChoice,
  type ListColumn,
  type ListLayout,
} from '@dental/core/api/price-lists';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TitleBand } from '@/components/ui/Band';
import { Button } from '@/components/ui/Button';
import { Choice, Choices } from '@/components/ui/Choice';
import { Labelled } from '@/components/ui/Field';
import { BottomBar, Screen, ScrollBody } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/use-is-wide';
import { useLocale } from '@/i18n/use-locale';

type Columns = ListLayout['columns'];

/** Sizes may be spread over several columns. Any other meaning moves from the column that had it. */
function withColumn(columns: Columns, at: number, chosen: ListColumn | null): Columns {
  return columns.map((old, index) =>
    index === at ? chosen : old === chosen && old !== 'variant' ? null : old,
  );
}

interface SampleColumnProps {
  heading: string;
  cells: string[];
  meaning: ListColumn | null;
  onPress: () => void;
}

function SampleColumn({ heading, cells, meaning, onPress }: SampleColumnProps): ReactElement {
  const { t } = useLocale();
  const label = t(`priceList.${meaning ?? 'ignored'}`);
  return (
    <View className="min-w-[150px] max-w-[300px] flex-1 gap-1 rounded-card border border-line p-2">
      <Button
        compact
        look={meaning ? 'primary' : 'outline'}
        icon="chevron-down"
        label={label}
        spokenLabel={`${heading}: ${label}`}
        onPress={onPress}
      />
      <Text bold size="detail" numberOfLines={1}>
        {heading}
      </Text>
      {cells.map((cell, row) => (
        <Text key={row} size="detail" tone="muted" numberOfLines={1}>
          {cell || ' '}
        </Text>
      ))}
    </View>
  );
}

interface ColumnsStepProps {
  layout: ListLayout;
  /** What the layout still needs. */
  lack?: string;
  /** Why the last choice could not be sent. */
  error?: string;
  isBusy: boolean;
  onChoose: (choice: LayoutChoice) => void;
  onBack: () => void;
}

/** The manager says what each column holds, above a few of its rows. */
export function ColumnsStep({
  layout,
  lack,
  error,
  isBusy,
  onChoose,
  onBack,
}: ColumnsStepProps): ReactElement {
  const { t } = useLocale();
  const isWide = useIsWide();
  const [columns, setColumns] = useState(layout.columns);
  const [open, setOpen] = useState<number>();
  const headingOf = (at: number): string => layout.headings[at] || t('priceList.column', { number: at + 1 });
  const bar = (
    <BottomBar problem={error ?? (String(columns) === String(layout.columns) && lack)}>
      <Button
        label={t('priceList.showPreview')}
        busy={isBusy}
        onPress={() => onChoose({ sheet: layout.sheet, columns })}
      />
    </BottomBar>
  );
  return (
    <Screen fullWidth={isWide} band={<TitleBand title={t('priceList.columns')} back={onBack} />} bar={bar}>
      <ScrollBody>
        <Text tone="muted">{t('priceList.columnsHint')}</Text>
        {layout.sheets.length > 1 && (
          <Labelled label={t('priceList.sheet')}>
            <Choices label={t('priceList.sheet')}>
              {layout.sheets.map((sheet) => (
                <Choice
                  key={sheet}
                  label={sheet}
                  selected={sheet === layout.sheet}
                  disabled={isBusy}
                  onPress={() => onChoose({ sheet })}
                />
              ))}
            </Choices>
          </Labelled>
        )}
        <View className="flex-row flex-wrap gap-2">
          {columns.map((meaning, at) => (
            <SampleColumn
              key={at}
              heading={headingOf(at)}
              cells={layout.samples.map((row) => row[at] ?? '')}
              meaning={meaning}
              onPress={() => setOpen(at)}
            />
          ))}
        </View>
      </ScrollBody>
      {open !== undefined && (
        <Sheet title={headingOf(open)} onClose={() => setOpen(undefined)}>
          <Choices label={headingOf(open)}>
            {[null, ...listColumn.options].map((meaning) => (
              <Choice
                key={meaning}
                label={t(`priceList.${meaning ?? 'ignored'}`)}
                selected={meaning === columns[open]}
                onPress={() => {
                  setColumns(withColumn(columns, open, meaning));
                  setOpen(undefined);
                }}
                className="grow"
              />
            ))}
          </Choices>
        </Sheet>
      )}
    </Screen>
  );
}
