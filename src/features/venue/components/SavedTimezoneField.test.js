import { fireEvent, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { renderComponent } from '../../../../dev/jest/render';
import { TextField } from '../../../components';
import { SavedTimezoneField } from './SavedTimezoneField';

function VenueForm({ venueTimezone }) {
  const form = useForm({
    defaultValues: { city: 'Tucson, AZ', startDate: '2027-01-23', venueTimezone },
  });
  return (
    <FormProvider {...form}>
      <TextField name="city" label="City" />
      <SavedTimezoneField />
    </FormProvider>
  );
}

it.each([
  ['follows a city in another zone', 'Orlando, FL', /Eastern/],
  ['keeps the saved zone for a city in the guessed zone', 'Mesa, AZ', /Mountain/],
  ['keeps the saved zone for an unknown city', 'Tuscon', /Mountain/],
])('%s', async (_description, city, expectedName) => {
  await renderComponent(<VenueForm venueTimezone="America/Denver" />);

  fireEvent.changeText(screen.getByLabelText('City'), 'Central');
  fireEvent.changeText(screen.getByLabelText('City'), city);

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('is hidden until the zone is known', async () => {
  await renderComponent(<VenueForm venueTimezone={null} />);

  expect(screen.queryByText('The venue is in')).toBeNull();
});
