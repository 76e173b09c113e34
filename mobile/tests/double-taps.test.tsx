import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { TapShield } from '@/components/ui/tap-shield';

jest.useFakeTimers();

const at = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });

test('a second tap on the same spot presses nothing, while ticks, other spots and later taps count', async () => {
  const pressed = [];
  const tap = (label, spot) => fireEvent.press(screen.getByLabelText(label), spot);
  render(
    <>
      <Button label="Save" onPress={() => pressed.push('save')} />
      <Checkbox label="Tick" checked onChange={() => pressed.push('tick')} />
      <TapShield />
    </>,
  );
  await screen.findByLabelText('Tick');

  tap('Save', at(100, 100));
  tap('Tick', at(110, 95));
  expect(pressed).toEqual(['save']);
  expect(screen.getByTestId('tap-shield')).toBeOnTheScreen();

  tap('Tick', at(100, 200));
  tap('Tick', at(100, 200));
  tap('Save', at(100, 100));
  act(() => jest.runAllTimers());
  tap('Save', at(100, 100));
  expect(pressed).toEqual(['save', 'tick', 'tick', 'save', 'save']);
});
