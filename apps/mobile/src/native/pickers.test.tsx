import { toDayNumber } from '@habit/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { pickers } from './pickers';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const DAY = toDayNumber('2027-01-13');

function renderDatePicker(onChange = jest.fn()) {
  render(
    <pickers.DatePicker
      label="Starts"
      value={DAY}
      maxDay={DAY}
      weekStart={1}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return screen.getByLabelText('Starts');
}

test('the date picker’s limit is in the phone’s own zone', () => {
  const { maximumDate, timeZoneName } = renderDatePicker().props;

  expect(maximumDate).toEqual(new Date(2027, 0, 13, 12));
  expect(timeZoneName).toBeUndefined();
});

test('the date picker reports the local day that was picked', () => {
  const onChange = jest.fn();

  fireEvent(renderDatePicker(onChange), 'valueChange', {}, new Date(2027, 0, 10, 23, 30));

  expect(onChange).toHaveBeenCalledWith(toDayNumber('2027-01-10'));
});
