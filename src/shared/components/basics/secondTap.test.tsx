import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SecondTapShield } from './SecondTapShield';
import { Tappable } from './Tappable';

const onPress = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  render(
    <>
      <Tappable aria-label="Start" />
      <Tappable aria-label="Cancel" onPress={onPress} />
      <Tappable aria-label="7" repeats onPress={onPress} />
      <SecondTapShield />
    </>,
  );
});

function tapAt(label, pageY) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX: 200, pageY } });
}

it('does not land on what moved under the finger', () => {
  tapAt('Start', 700);
  tapAt('Cancel', 706);

  expect(onPress).not.toHaveBeenCalled();
});

it('lands there after half a second', () => {
  tapAt('Start', 700);
  act(() => jest.advanceTimersByTime(500));
  tapAt('Cancel', 700);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('lands on the next row at once', () => {
  tapAt('Start', 700);
  tapAt('Cancel', 744);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('counts on a key that repeats', () => {
  tapAt('7', 500);
  tapAt('7', 500);

  expect(onPress).toHaveBeenCalledTimes(2);
});
