import { getDraftValues, omitConflictingTimezone } from './draftValues';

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

it('keeps a deadline that was entered before last year’s edition is chosen', () => {
  const edition = { name: 'Mesa Cup', timezone: 'America/New_York' };

  const draft = omitConflictingTimezone(edition, { entryDeadline: '2027-02-25T11:59' });

  expect(getDraftValues(draft, 'UTC')).toEqual({ name: 'Mesa Cup' });
});
