import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { parseIsoDate } from '../../src/domain/time/calendar';
import { clock } from '../../src/platform/localization';
import { NativeDatePicker } from '../../src/platform/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DAY = parseIsoDate('2027-01-10');

function buildPicker(props = {}) {
  return (
    <NativeDatePicker label="Date" day={DAY} colorScheme="dark" accentColor="gold" {...props} />
  );
}

function getNativeProps() {
  return DateTimePicker.mock.lastCall[0];
}

describe.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('in %s', (timeZone, offset) => {
  beforeEach(() => {
    jest.spyOn(clock, 'getTimeZone').mockReturnValue(timeZone);
  });

  test('passes day and maxDay as local noon', () => {
    render(buildPicker({ maxDay: DAY + 1 }));
    expect(getNativeProps()).toMatchObject({
      timeZoneName: timeZone,
      value: new Date(`2027-01-10T12:00${offset}`),
      maximumDate: new Date(`2027-01-11T12:00${offset}`),
    });
  });

  test.each(['00:00', '23:59'])('selects the local day of a choice at %s', (time) => {
    const onSelect = jest.fn();
    render(buildPicker({ onSelect }));
    getNativeProps().onValueChange({}, new Date(`2027-01-05T${time}${offset}`));
    expect(onSelect.mock.calls).toEqual([[parseIsoDate('2027-01-05')]]);
  });
});

test('keeps its native callbacks across renders, so that Android keeps the dialog', () => {
  const { rerender } = render(buildPicker({ onSelect: jest.fn(), onDismiss: jest.fn() }));
  const { onValueChange, onDismiss } = getNativeProps();
  rerender(buildPicker({ onSelect: jest.fn(), onDismiss: jest.fn() }));
  expect(getNativeProps().onValueChange).toBe(onValueChange);
  expect(getNativeProps().onDismiss).toBe(onDismiss);
});

test('reports a dismissal to the latest onDismiss', () => {
  const onDismiss = jest.fn();
  render(buildPicker({ onDismiss: jest.fn() })).rerender(buildPicker({ onDismiss }));
  getNativeProps().onDismiss();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
