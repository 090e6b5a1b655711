import { buildFlight, buildTravelItem } from '../../../dev/jest/builders';
import { getDraftValues, omitSavedBookings } from './pastedBooking';

describe('getDraftValues', () => {
  it('clears the values of an earlier pasted booking', () => {
    const previousDraft = { type: 'flight', confirmation: '8841', price: '$90', laterLegs: [{}] };

    expect(
      getDraftValues({ type: 'hotel', name: 'Lodge' }, { previousDraft, familyCurrency: 'USD' }),
    ).toMatchObject({
      type: 'hotel',
      name: 'Lodge',
      confirmation: '',
      price: '',
      laterLegs: [],
    });
  });

  it.each([
    ['€1.204,50', 'USD', 'EUR'],
    ['CA$310', 'USD', 'CAD'],
    ['CHF 90', 'USD', 'CHF'],
    ['$90', 'CAD', 'CAD'],
    ['90', 'GBP', 'GBP'],
    ['900 kr', 'USD', 'USD'],
  ])('reads the price %s of a %s family in %s', (price, familyCurrency, expected) => {
    expect(getDraftValues({ type: 'hotel', price }, { familyCurrency }).currency).toBe(expected);
  });
});

describe('omitSavedBookings', () => {
  const hotel = buildTravelItem({ type: 'hotel', confirmation: 'HX-48213', checkIn: '2027-01-22' });
  const hotelDraft = { type: 'hotel', confirmation: 'hx48213', checkIn: '2027-01-22' };

  it('leaves nothing of a saved booking', () => {
    expect(omitSavedBookings(hotelDraft, [hotel])).toBeNull();
  });

  it('keeps a second room with its own confirmation number', () => {
    const draft = { ...hotelDraft, confirmation: 'HX48214' };

    expect(omitSavedBookings(draft, [hotel])).toMatchObject(draft);
  });

  it('keeps only the return when the outbound flight is saved', () => {
    const outbound = buildFlight({
      confirmation: 'QX7RTP',
      departAt: '2027-01-29T16:15:00.000Z',
      departTimezone: 'America/Los_Angeles',
    });
    const returnLeg = { flightNumber: 'HA 16', departAt: '2027-02-01T22:50' };
    const sharedFields = {
      type: 'flight',
      confirmation: 'QX7RTP',
      carrier: 'Hawaiian',
      price: '$9',
    };
    const draft = { ...sharedFields, departAt: '2027-01-29T08:15', laterLegs: [returnLeg] };

    expect(omitSavedBookings(draft, [outbound])).toEqual({
      ...sharedFields,
      ...returnLeg,
      laterLegs: [],
    });
  });
});
