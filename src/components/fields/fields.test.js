import { act, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { FakeDatePicker, pickDate } from '../../../dev/jest/FakeDatePicker';
import { renderComponent } from '../../../dev/jest/render';
import { DateTimeField } from './DateTimeField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';
import { TimezoneField } from './TimezoneField';

async function renderField(FieldComponent, { defaultValue, ...fieldProps }) {
  let form;
  function Form() {
    form = useForm({ defaultValues: { value: defaultValue } });
    return (
      <FormProvider {...form}>
        <FieldComponent name="value" {...fieldProps} />
      </FormProvider>
    );
  }
  const { user } = await renderComponent(<Form />);
  return { user, form, getValue: () => form.getValues('value') };
}

const getPickerProps = () => screen.UNSAFE_getByType(FakeDatePicker).props;

describe('DateTimeField', () => {
  const props = { label: 'Entry deadline', timezone: 'America/New_York', defaultValue: null };
  const getButton = () => screen.getByRole('button', { name: /^Entry deadline,/ });

  test('holds the wall clock of the picked date and time', async () => {
    const { user, getValue } = await renderField(DateTimeField, props);

    await user.press(getButton());
    await pickDate('2027-07-06');
    await pickDate('11:59');

    expect(getValue()).toBe('2027-07-06T11:59');
  });

  test('names the zone while the time is picked', async () => {
    const { user } = await renderField(DateTimeField, props);

    await user.press(getButton());
    await pickDate('2027-07-06');

    expect(getPickerProps().title).toBe('Time in Eastern (EDT)');
  });

  test('stays empty when the time picker is dismissed', async () => {
    const { user, getValue } = await renderField(DateTimeField, props);

    await user.press(getButton());
    await pickDate('2027-07-06');
    act(() => getPickerProps().onDismiss());

    expect(getValue()).toBeNull();
  });

  test('clears its value', async () => {
    const defaultValue = '2027-07-06T11:59';
    const { user, getValue } = await renderField(DateTimeField, { ...props, defaultValue });

    await user.press(screen.getByRole('button', { name: 'Clear entry deadline' }));

    expect(getValue()).toBeNull();
  });
});

describe('TimezoneField', () => {
  async function searchFor(query) {
    const result = await renderField(TimezoneField, { defaultValue: 'UTC' });
    await result.user.press(screen.getByRole('button', { name: 'Times are in GMT (UTC)' }));
    await result.user.paste(screen.getByRole('searchbox'), query);
    return result;
  }

  test('selects a zone that was found by city', async () => {
    const { user, getValue } = await searchFor('Tucson');

    await user.press(screen.getByRole('radio', { name: 'Arizona (MST)' }));

    expect(getValue()).toBe('America/Phoenix');
  });

  test('says when no zone matches', async () => {
    await searchFor('Atlantis');

    expect(screen.getByText(/^No time zone matches/)).toBeOnTheScreen();
  });
});

test('SelectField closes its sheet and shows the chosen option', async () => {
  const options = [{ value: 'food', label: 'Food' }];
  const { user } = await renderField(SelectField, {
    label: 'Category',
    options,
    defaultValue: null,
  });

  await user.press(screen.getByRole('button', { name: 'Category, Choose' }));
  await user.press(screen.getByRole('radio', { name: 'Food' }));

  expect(screen.getByRole('button', { name: 'Category, Food' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('TextField reads its error to a screen reader that focuses it', async () => {
  const { form } = await renderField(TextField, { label: 'Name', defaultValue: '' });

  act(() => form.setError('value', { message: 'Enter a name' }));

  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Enter a name');
});
