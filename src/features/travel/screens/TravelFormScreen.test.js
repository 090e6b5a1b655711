import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAccount,
  buildCostAgreement,
  buildFlight,
  buildPlayer,
  buildTournament,
  buildTravelItem,
} from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { pickDate } from '../../../../dev/jest/FakeDatePicker';
import { renderScreen } from '../../../../dev/jest/render';

const DRAFT_URL = '/v1/assistant/booking-drafts';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id, venueTimezone: 'America/Phoenix' });
const hotel = buildTravelItem({ tournamentId: tournament.id });

const getButton = (name) => screen.getByRole('button', { name });

function renderForm({ item, hasAiConsent = true } = {}) {
  return renderScreen('TravelForm', {
    params: { tournamentId: tournament.id, travelItemId: item?.id },
    account: buildAccount({ user: { hasAiConsent } }),
    records: { players: [player], tournaments: [tournament], travelItems: item ? [item] : [] },
  });
}

async function pickValues(user, name, values) {
  await user.press(getButton(name));
  for (const value of values) {
    await pickDate(value);
  }
}

describe('an existing booking', () => {
  it('logs its price as paid by the user’s payer, at the family’s percentage', async () => {
    const account = buildAccount();
    const { user, api } = await renderScreen('TravelForm', {
      params: { tournamentId: tournament.id, travelItemId: hotel.id },
      account,
      records: {
        players: [player],
        tournaments: [tournament],
        travelItems: [hotel],
        costAgreements: [buildCostAgreement({ secondPayerUserId: account.user.id })],
      },
    });

    await user.paste(screen.getByLabelText('Total price'), '468');
    await user.press(getButton('Save hotel'));

    await waitFor(() =>
      expect(api.list('expenses')).toMatchObject([
        { amountCents: 46_800, payer: 'second', firstPayerPercent: 60 },
      ]),
    );
  });

  it('sends only the cancellation deadline, in the venue’s zone', async () => {
    const { user, api } = await renderForm({ item: hotel });

    await pickValues(user, /^Free to cancel until,/, ['2027-01-20', '18:00']);
    await user.press(getButton('Save hotel'));

    await waitFor(() =>
      expect(api.requests.find(({ method }) => method === 'patch').data).toEqual({
        freeCancelUntil: '2027-01-21T01:00:00.000Z',
        freeCancelTimezone: 'America/Phoenix',
      }),
    );
  });

  it('clears the check-out error when the check-in is corrected', async () => {
    const { user } = await renderForm({ item: hotel });
    await pickValues(user, /^Check-out,/, ['2027-01-21']);
    await user.press(getButton('Save hotel'));
    expect(screen.getByText('Check-out can’t be before check-in')).toBeOnTheScreen();

    await pickValues(user, /^Check-in,/, ['2027-01-20']);

    await waitFor(() => expect(screen.queryByText(/^Check-out can’t/)).toBeNull());
  });

  it('can be marked cancelled', async () => {
    const { user, api } = await renderForm({ item: hotel });

    await user.press(screen.getByRole('switch', { name: /^Cancelled/ }));
    await user.press(getButton('Save hotel'));

    await waitFor(() => expect(api.list('travelItems')).toMatchObject([{ isCancelled: true }]));
  });

  it('is deleted after a confirmation', async () => {
    const { user, api } = await renderForm({ item: hotel });

    await user.press(getButton('Delete hotel'));
    await user.press(getButton('Delete'));

    await waitFor(() => expect(api.list('travelItems')).toEqual([]));
  });
});

it('gives a stored flight the zone of a newly typed airport', async () => {
  const { user, api } = await renderForm({ item: buildFlight({ tournamentId: tournament.id }) });

  fireEvent.changeText(screen.getByLabelText('To'), 'LAS');
  await user.press(getButton('Save flight'));

  await waitFor(() =>
    expect(api.list('travelItems')).toMatchObject([{ arriveTimezone: 'America/Los_Angeles' }]),
  );
});

it('offers the destination airport’s zone for a venue in an unknown city', async () => {
  await renderScreen('TravelForm', {
    params: { tournamentId: tournament.id },
    records: {
      players: [player],
      tournaments: [{ ...tournament, venueTimezone: null, city: 'Wesley Chapel' }],
    },
  });

  fireEvent.changeText(screen.getByLabelText('To'), 'TPA');

  expect(await screen.findByRole('button', { name: /^The venue is in Eastern/ })).toBeOnTheScreen();
});

it('shows every leg of a draft from the assistant', async () => {
  const draft = { type: 'flight', flightNumber: 'WN 1', laterLegs: [{ flightNumber: 'WN 2' }] };

  await renderScreen('TravelForm', {
    params: { tournamentId: tournament.id, draft },
    records: { players: [player], tournaments: [tournament] },
  });

  expect(await screen.findByDisplayValue('WN 2')).toBeOnTheScreen();
});

describe('pasting a confirmation', () => {
  const draft = { type: 'hotel', name: 'Foothills Inn', checkIn: '2027-01-22' };

  async function enterText(user, text = 'Your stay is confirmed') {
    await user.press(getButton('Paste a confirmation'));
    fireEvent.changeText(screen.getByLabelText('Confirmation e-mail or message'), text);
  }

  it('asks for consent before it takes any text', async () => {
    const { user } = await renderForm({ hasAiConsent: false });

    await user.press(getButton('Paste a confirmation'));
    await user.press(getButton('Not now'));

    expect(screen.queryByLabelText('Confirmation e-mail or message')).toBeNull();
  });

  async function pasteHotel() {
    const context = await renderForm();
    context.api.on('post', DRAFT_URL, () => draft);
    await enterText(context.user);
    await context.user.press(getButton('Fill in the form'));
    await screen.findByLabelText('Hotel name');
    return context;
  }

  it('fills the form with only what was found', async () => {
    await pasteHotel();

    expect(screen.getByLabelText('Hotel name')).toHaveDisplayValue('Foothills Inn');
    expect(getButton('Check-out, Add date')).toBeOnTheScreen();
  });

  it('saves nothing by itself', async () => {
    const { api } = await pasteHotel();

    expect(api.list('travelItems')).toEqual([]);
  });

  it('keeps the text when it holds no booking', async () => {
    const { user, api } = await renderForm();
    api.failNext('post', DRAFT_URL, createProblem(422, 'booking_not_found'));

    await enterText(user, 'Hello');
    await user.press(getButton('Fill in the form'));

    expect(await screen.findByText(/^We couldn’t find a flight/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });

  it('ignores a response that arrives after the sheet was closed', async () => {
    const { user, api } = await renderForm();
    let respond;
    api.on('post', DRAFT_URL, () => new Promise((resolve) => (respond = resolve)));
    await enterText(user);
    await user.press(getButton('Fill in the form'));

    await user.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    await act(async () => respond(draft));

    expect(screen.queryByLabelText('Hotel name')).toBeNull();
  });

  it('rejects text over the limit instead of truncating it', async () => {
    const { user } = await renderForm();

    await enterText(user, 'x'.repeat(20_001));

    expect(screen.getByText(/^That’s too long/)).toBeOnTheScreen();
    expect(getButton('Fill in the form')).toBeDisabled();
  });

  it('is disabled offline', async () => {
    const { services } = await renderForm();

    await act(async () => services.connectivity.emit(false));

    expect(getButton('Paste a confirmation')).toBeDisabled();
  });
});
