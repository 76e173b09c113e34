import { leftToRight } from '@dental/core/language';
import { Children, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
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
  /** Puts a box in the picture's place. The text ticks it too, unless it has an `onPress`. */
  tick?: { label: string; checked: boolean; disabled?: boolean; onChange: (checked: boolean) => void };
  onPress?: () => void;
  /** Shows that pressing the line leads to other sizes or shades. */
  offersChoice?: boolean;
  /** Above the amount, such as a pill. */
  corner?: ReactNode;
  /** Under the amount: a stepper, or a button. */
  control?: ReactNode;
  /** Under the line, for one that needs attention. */
  children?: ReactNode;
}

type SummaryProps = Pick<LineCardProps, 'name' | 'details' | 'caption' | 'notes' | 'offersChoice'>;

function Summary({ name, details = [], caption, notes = [], offersChoice }: SummaryProps): ReactElement {
  const facts = details.filter(Boolean).map(leftToRight).join(' · ');
  const captions: LineCardProps['notes'] = [caption ? { text: caption, tone: 'muted' } : false, ...notes];
  return (
    <View className="flex-1">
      <Text size="detail" bold className="leading-5">
        {name}
      </Text>
      {facts ? (
        <View className="flex-row items-center gap-1">
          <Text size="caption" tone={offersChoice ? 'deep' : 'muted'} className="shrink">
            {facts}
          </Text>
          {offersChoice && <Icon name="chevron-down" size={14} color="deep" />}
        </View>
      ) : null}
      {captions.map(
        (note) =>
          note && (
            <Text key={note.text} size="caption" bold={note.tone !== 'muted'} tone={note.tone}>
              {note.text}
            </Text>
          ),
      )}
    </View>
  );
}

const LEAST_TEXT_WIDTH = 170;
const ROW = 'min-h-touch flex-row items-center';

/** The part of the card that can be ticked or pressed. */
function Body({ tick, onPress, picture, ...words }: LineCardProps): ReactElement {
  const summary = <Summary {...words} />;
  return (
    <View
      className={`${ROW} shrink grow self-stretch`}
      style={{ flexBasis: LEAST_TEXT_WIDTH * PixelRatio.getFontScale() }}
    >
      {tick && (
        <Tappable
          repeats
          role="checkbox"
          aria-label={tick.label}
          aria-checked={tick.checked}
          disabled={tick.disabled}
          onPress={() => tick.onChange(!tick.checked)}
          className={`${ROW} self-stretch active:opacity-70 ${onPress ? '' : 'flex-1'}`}
        >
          <View className="w-touch items-center">
            <Icon
              name={tick.checked ? 'checkbox' : 'square-outline'}
              size={26}
              color={tick.disabled ? 'glow' : 'accent'}
            />
          </View>
          {!onPress && summary}
        </Tappable>
      )}
      {onPress ? (
        <Tappable
          role="button"
          onPress={onPress}
          className={`${ROW} flex-1 gap-2 self-stretch active:opacity-70`}
        >
          {!tick && picture}
          {summary}
        </Tappable>
      ) : (
        !tick && (
          <View className={`${ROW} flex-1 gap-2`}>
            {picture}
            {summary}
          </View>
        )
      )}
    </View>
  );
}

/** One line of a kit, a cart, a list or an order, low enough for a phone to show six. */
export function LineCard({ amount, corner, control, children, ...body }: LineCardProps): ReactElement {
  const hasMore = Children.toArray(children).length > 0;
  return (
    <View className={`rounded-card border border-line bg-card py-1 pe-2 ${body.tick ? '' : 'ps-2'}`}>
      {/* Under large text the amount drops below the name, so that no word is cut. */}
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <Body {...body} />
        <View className="items-end self-start">
          {corner}
          {amount ? (
            <Text size="detail" bold tone="deep" className="px-1 leading-5">
              {amount}
            </Text>
          ) : null}
          {control}
        </View>
      </View>
      {hasMore && <View className={`gap-1 pt-1 ${body.tick ? 'ps-2' : ''}`}>{children}</View>}
    </View>
  );
}
