import { getDraftValues } from './draftValues';

it('replaces the whole venue when a draft has part of one', () => {
  expect(getDraftValues({ city: 'Mesa, AZ' }, 'UTC')).toEqual({
    venueName: '',
    address: '',
    city: 'Mesa, AZ',
    pin: null,
    venueTimezone: null,
  });
});

it('leaves the deadlines and their zone alone when a draft has none', () => {
  expect(getDraftValues({ name: 'Mesa Cup' }, 'UTC')).toEqual({ name: 'Mesa Cup' });
});
