import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { OverlayHost } from '@/shared/components';

import { PhoneDatePicker } from './PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onPick = jest.fn();
const onCancel = jest.fn();

function aPicker(initialDate = '2027-04-17') {
  const limits = { minDate: '2027-01-07', maxDate: '2030-12-31' };
  return <PhoneDatePicker title="Expiry date" {...{ ...limits, initialDate, onPick, onCancel }} />;
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const wheels = () => jest.mocked(DateTimePicker).mock.lastCall[0];

  it('picks the day on the wheels only at Done', () => {
    render(aPicker(), { wrapper: OverlayHost });

    act(() => wheels().onValueChange({}, new Date(2028, 1, 29, 12)));
    fireEvent.press(screen.getByText('Done'));

    expect(onPick.mock.calls).toEqual([['2028-02-29']]);
  });

  it('starts within the limits, so that Done picks what the wheels show', () => {
    render(aPicker('2020-01-01'), { wrapper: OverlayHost });

    fireEvent.press(screen.getByText('Done'));

    expect(onPick).toHaveBeenCalledWith('2027-01-07');
  });
});

describe('on Android', () => {
  const dialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    render(aPicker());
  });
  afterEach(() => platform.restore());

  it('opens at noon of the given day', () => {
    expect(dialog().value).toEqual(new Date(2027, 3, 17, 12));
  });

  it('does not open again on a render', () => {
    screen.rerender(aPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('picks the local day', () => {
    dialog().onValueChange({}, new Date(2028, 1, 29, 23, 59));

    expect(onPick).toHaveBeenCalledWith('2028-02-29');
  });

  it.each(['onDismiss', 'onError'])('cancels at %s, so the field can open it again', (event) => {
    dialog()[event]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog with its screen', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
