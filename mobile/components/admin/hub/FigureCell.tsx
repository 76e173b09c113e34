import { isChange, readFigure, writeFigure, type Figure, type FigureEdit } from '@dental/core/admin/figures';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { SELECT_ON_FOCUS } from '@/device/select-on-focus';
import { useLocale } from '@/i18n/use-locale';
import type { Cursor } from './use-cursor';
import type { FigureEdits } from './use-figure-edits';

const STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

interface FigureCellProps {
  variantId: number;
  figure: Figure;
  /** Names the row for screen readers. */
  name: string;
  /** As stored; undefined until it is known. */
  value: number | undefined;
  edit: FigureEdit | undefined;
  onType: FigureEdits['type'];
  cursor: Cursor;
}

/** Enter and the arrows move along the column, and Escape takes back what was typed. */
export function FigureCell(props: FigureCellProps): ReactElement {
  const { variantId, figure, name, value, edit, onType, cursor } = props;
  const { t } = useLocale();
  const cell = { variantId, figure };
  const changed = edit && isChange(edit) ? edit : undefined;
  const isWrong = changed && readFigure(changed) === null;
  const stored = value === undefined ? '' : writeFigure(figure, value);
  const type = (typed: string): void => onType({ ...cell, typed, seen: edit?.seen ?? value ?? 0 });
  const look = isWrong
    ? 'border-danger bg-danger-tint'
    : changed
      ? 'border-warning bg-warning-tint'
      : 'border-line bg-page';
  return (
    <View className="w-32 py-0.5">
      <Input
        ref={(input) => cursor.register(cell, input)}
        aria-label={`${t(`admin.${figure}`)}: ${name}`}
        aria-invalid={isWrong}
        leftToRight
        {...SELECT_ON_FOCUS}
        blurOnSubmit={false}
        readOnly={value === undefined}
        inputMode={figure === 'price' ? 'decimal' : 'numeric'}
        maxLength={20}
        value={edit?.typed ?? stored}
        onChangeText={type}
        onBlur={() => edit && !changed && onType({ ...edit, typed: null })}
        onSubmitEditing={() => cursor.move(cell, 1)}
        onKeyPress={(event) => {
          const { key } = event.nativeEvent;
          if (key === 'Escape' && edit) onType({ ...edit, typed: null });
          const step = STEPS[key];
          if (!step) return;
          event.preventDefault();
          cursor.move(cell, step);
        }}
        style={{ textAlign: 'right' }}
        className={`min-h-touch rounded-box border px-3 ${look}`}
      />
      {changed && (
        <Text size="caption" tone={isWrong ? 'danger' : 'warning'} bold={changed.hasMoved}>
          {isWrong
            ? t(`admin.${figure}Unreadable`)
            : t(changed.hasMoved ? 'admin.movedTo' : 'admin.was', {
                value: writeFigure(figure, changed.seen) || t('admin.noPrice'),
              })}
        </Text>
      )}
    </View>
  );
}
