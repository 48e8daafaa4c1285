import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createFakePlatform } from '../../../../test/fakes/platform';
import { renderWithProviders } from '../../../../test/jest/render';
import { DateField } from './DateField';

const PICKED_DATE = new Date(2023, 7, 27);

async function openPicker({ isInline, minimumDate }) {
  const DatePicker = props => <View testID="date-picker" {...props} />;
  DatePicker.isInline = isInline;
  const onChange = jest.fn();
  await renderWithProviders(
    <DateField
      label="Ends"
      value={null}
      minimumDate={minimumDate}
      onChange={onChange}
    />,
    { platform: { ...createFakePlatform(), DatePicker } },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Ends' }));
  return { onChange, picker: screen.getByTestId('date-picker') };
}

test('takes the date of the inline calendar on Done', async () => {
  const { onChange, picker } = await openPicker({ isInline: true });

  fireEvent(picker, 'change', PICKED_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

test('discards the date of the inline calendar on Close', async () => {
  const { onChange, picker } = await openPicker({ isInline: true });

  fireEvent(picker, 'change', PICKED_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onChange).not.toHaveBeenCalled();
});

test('takes the date of the system dialog at once', async () => {
  const { onChange, picker } = await openPicker({ isInline: false });

  fireEvent(picker, 'change', PICKED_DATE);

  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

test('opens on minimumDate when today is earlier', async () => {
  const minimumDate = new Date(2200, 0, 1);

  const { picker } = await openPicker({ isInline: true, minimumDate });

  expect(picker).toHaveProp('value', minimumDate);
});
