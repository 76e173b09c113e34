import type { ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { admitTap } from './tap-shield';

interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** For a control that stays where it is and is meant to be tapped quickly: a stepper, a tick. */
  repeats?: boolean;
}

/** Every control is one of these, so that a double tap counts once. */
export function Tappable({
  onPress,
  repeats = false,
  className = '',
  ...props
}: TappableProps): ReactElement {
  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses no spot.
    if (!x || !y || admitTap({ x, y }, repeats)) onPress?.();
  }
  return <Pressable {...props} className={`select-none ${className}`} onPress={press} />;
}
