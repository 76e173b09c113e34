import { leftToRight } from '@dental/core/language';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text, type Tone } from '@/components/ui/Text';

export const LINE_PICTURE_SIZE = 40;

export interface LineNote {
  text: string;
  tone: Tone;
}

export interface LineCardProps {
  name: string;
  /** The size or shade, and the brand. Each reads left to right, and empty ones are left out. */
  details?: string[];
  /** A square of `LINE_PICTURE_SIZE`. */
  picture?: ReactNode;
  /** What the line comes to. */
  amount?: string;
  /** Under the details: a unit price, a quantity, the text as it was written. */
  caption?: string;
  /** What needs saying about the line, one row each. */
  notes?: (LineNote | false)[];
  /** Puts a box in the picture's place, and makes the text tick it. */
  tick?: { label: string; checked: boolean; disabled?: boolean; onChange: (checked: boolean) => void };
  /** For a line without a tick. */
  onPress?: () => void;
  /** Above the amount, such as a pill. */
  corner?: ReactNode;
  /** Under the amount: a stepper, or a button. */
  control?: ReactNode;
  /** Under the line, for one that needs attention. */
  children?: ReactNode;
}

/** One line of a kit, a cart, a list or an order, low enough for a phone to show six. */
export function LineCard({
  name,
  details = [],
  picture,
  amount,
  caption,
  notes = [],
  tick,
  onPress,
  corner,
  control,
  children,
}: LineCardProps): ReactElement {
  const facts = details.filter(Boolean).map(leftToRight).join(' · ');
  const summary = (
    <>
      {tick ? (
        <Icon
          name={tick.checked ? 'checkbox' : 'square-outline'}
          size={26}
          color={tick.disabled ? 'glow' : 'accent'}
        />
      ) : (
        picture
      )}
      <View className="flex-1">
        <Text size="detail" bold className="leading-5">
          {name}
        </Text>
        {facts ? (
          <Text size="caption" tone="muted">
            {facts}
          </Text>
        ) : null}
        {caption ? (
          <Text size="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
        {notes.map(
          (note) =>
            note && (
              <Text key={note.text} size="caption" bold tone={note.tone}>
                {note.text}
              </Text>
            ),
        )}
      </View>
    </>
  );
  const look = 'min-h-touch grow basis-[150px] flex-row items-center gap-2 self-stretch';
  return (
    <View className="gap-1 rounded-card border border-line bg-card px-2 py-1">
      <View className="flex-row items-center gap-x-2">
        {tick ? (
          <Tappable
            repeats
            role="checkbox"
            aria-label={tick.label}
            aria-checked={tick.checked}
            disabled={tick.disabled}
            onPress={() => tick.onChange(!tick.checked)}
            className={`${look} shrink active:opacity-70`}
          >
            {summary}
          </Tappable>
        ) : onPress ? (
          <Tappable role="button" onPress={onPress} className={`${look} shrink active:opacity-70`}>
            {summary}
          </Tappable>
        ) : (
          <View className={`${look} shrink`}>{summary}</View>
        )}
        <View className="items-end">
          {corner}
          {amount ? (
            <Text size="detail" bold tone="deep" className="px-1 leading-5">
              {amount}
            </Text>
          ) : null}
          {control}
        </View>
      </View>
      {children ? <View className="gap-1 pb-1">{children}</View> : null}
    </View>
  );
}
