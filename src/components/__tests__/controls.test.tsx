import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { Button } from '../Button';
import { Calendar } from '../Calendar';
import { CrashBoundary } from '../CrashBoundary';
import { FormField } from '../FormField';
import { OptionSheet } from '../OptionSheet';
import { OverlayHost } from '../OverlayHost';

const button = name => screen.getByRole('button', { name });

test('a double tap submits once, and the button works again afterwards', async () => {
  let finish;
  const save = jest.fn(() => new Promise(resolve => (finish = resolve)));
  render(<Button label="Save" onPress={save} />);
  fireEvent.press(button('Save'));
  fireEvent.press(button('Save'));
  expect(save).toHaveBeenCalledTimes(1);
  expect(button('Save')).toBeBusy();

  await act(async () => finish());
  fireEvent.press(button('Save'));
  expect(save).toHaveBeenCalledTimes(2);
});

test('typing in a field renders no other', async () => {
  const otherRendered = jest.fn();
  function Form() {
    const { control } = useForm({ defaultValues: { price: '', mileage: '' } });
    return (
      <>
        <FormField control={control} name="price" label="Price" />
        <Profiler id="mileage" onRender={otherRendered}>
          <FormField control={control} name="mileage" label="Mileage" />
        </Profiler>
      </>
    );
  }
  render(<Form />);
  otherRendered.mockClear();
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Price'), '19,500'),
  );
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('19,500');
  expect(otherRendered).not.toHaveBeenCalled();
});

test('the calendar offers only the days between its limits', () => {
  const onSelect = jest.fn();
  render(
    <Calendar
      value="2024-03-10"
      min="2024-02-28"
      max="2024-03-11"
      onSelect={onSelect}
    />,
  );
  expect(screen.getByLabelText('Sunday, March 10, 2024')).toBeChecked();
  expect(screen.getByLabelText('Tuesday, March 12, 2024')).toBeDisabled();
  expect(button('Next month')).toBeDisabled();

  fireEvent.press(button('Previous month'));
  fireEvent.press(screen.getByLabelText('Tuesday, February 27, 2024'));
  fireEvent.press(screen.getByLabelText('Thursday, February 29, 2024'));
  expect(onSelect.mock.calls).toEqual([['2024-02-29']]);
  expect(button('Previous month')).toBeDisabled();
});

describe('an option sheet', () => {
  function MakePicker() {
    const [open, setOpen] = useState(true);
    const [make, setMake] = useState('Ford');
    return (
      <OverlayHost>
        <Button label={`Make: ${make}`} onPress={() => setOpen(true)} />
        <OptionSheet
          searchable
          visible={open}
          title="Make"
          options={['Ford', 'Honda'].map(label => ({ label, value: label }))}
          value={make}
          onSelect={setMake}
          onClose={() => setOpen(false)}
        />
      </OverlayHost>
    );
  }

  test('hides the page from screen readers until a choice is made', () => {
    render(<MakePicker />);
    expect(screen.queryByText('Make: Ford')).toBeNull();
    fireEvent.changeText(screen.getByLabelText('Search'), ' HON');
    fireEvent.press(screen.getByRole('radio'));
    expect(button('Make: Honda')).toBeOnTheScreen();
  });

  test('closes on the system’s way back', () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    render(<MakePicker />);
    if (Platform.OS === 'android') {
      act(() => listen.mock.lastCall[1]());
    } else {
      fireEvent(button('Close'), 'accessibilityEscape');
    }
    expect(button('Make: Ford')).toBeOnTheScreen();
  });
});

test('a crashed screen can be tried again', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let car;
  const Fragile = () => <Button label={car.model} />;
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  car = { model: 'Durango' };
  fireEvent.press(button('Try again'));
  expect(button('Durango')).toBeOnTheScreen();
  logged.mockRestore();
});
