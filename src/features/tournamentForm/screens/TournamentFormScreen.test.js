import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildChecklistTemplate,
  buildPlayer,
  buildTournament,
} from '../../../../dev/jest/builders';
import { pickDate } from '../../../../dev/jest/FakeDatePicker';
import { renderScreen } from '../../../../dev/jest/render';
import { pullChanges } from '../../../store';

const player = buildPlayer();
const draft = { name: 'Desert Winter Open', startDate: '2027-01-23', endDate: '2027-01-25' };

const getButton = (name) => screen.getByRole('button', { name });
const listPatches = (api) =>
  api.requests.filter(({ method }) => method === 'patch').map(({ data }) => data);

const renderNewForm = (params, records) =>
  renderScreen('TournamentForm', { params, records: { players: [player], ...records } });

function renderEditForm(fields) {
  const tournament = buildTournament({ playerId: player.id, ...fields });
  return renderNewForm({ tournamentId: tournament.id }, { tournaments: [tournament] });
}

async function saveAndGetTournament({ user, api }) {
  await user.press(getButton('Save tournament'));
  await waitFor(() => expect(api.list('tournaments')).toHaveLength(1));
  return api.list('tournaments')[0];
}

describe('choosing a sibling', () => {
  const sibling = buildPlayer({ name: 'Leo' });
  const records = {
    players: [player, sibling],
    tournaments: [
      buildTournament({ playerId: player.id, circuit: 'usta', division: 'Girls 14' }),
      buildTournament({ playerId: sibling.id, circuit: 'utr', division: 'Boys 10' }),
    ],
  };

  it('saves the tournament for the sibling, with the sibling’s defaults', async () => {
    const { user, api } = await renderNewForm({ date: '2027-03-06' }, records);
    await user.paste(screen.getByLabelText('Name'), 'Mesa Cup');

    await user.press(screen.getByRole('radio', { name: 'Leo' }));
    await user.press(getButton('Save tournament'));

    const expected = { playerId: sibling.id, circuit: 'utr', division: 'Boys 10' };
    await waitFor(() =>
      expect(api.list('tournaments').find(({ name }) => name === 'Mesa Cup')).toMatchObject(
        expected,
      ),
    );
  });

  it('keeps a division that was typed', async () => {
    const { user } = await renderNewForm({}, records);
    await user.paste(screen.getByLabelText('Division'), 'Boys 12');

    await user.press(screen.getByRole('radio', { name: 'Leo' }));

    expect(screen.getByLabelText('Division')).toHaveDisplayValue('Boys 12');
  });
});

describe('a new tournament', () => {
  it('names each missing required field', async () => {
    const { user } = await renderNewForm();

    await user.press(getButton('Save tournament'));

    expect(screen.getByText('Enter the tournament’s name')).toBeOnTheScreen();
    expect(screen.getByText('Add the dates')).toBeOnTheScreen();
  });

  it('clears the end date’s error when the start date is corrected', async () => {
    const { user } = await renderNewForm({ draft: { ...draft, endDate: '2027-01-22' } });
    await user.press(getButton('Save tournament'));
    expect(screen.getByText('End date can’t be before the start date')).toBeOnTheScreen();

    await user.press(getButton(/^Dates,/));
    await user.press(getButton(/^Start on Jan 22/));

    await waitFor(() => expect(screen.queryByText(/^End date can’t/)).toBeNull());
  });

  it('saves a draft for the active player, in the family’s zone', async () => {
    const tournament = await saveAndGetTournament(await renderNewForm({ draft }));

    expect(tournament).toMatchObject({
      ...draft,
      playerId: player.id,
      timezone: 'America/Los_Angeles',
    });
  });

  it('opens the saved tournament with its checklist while offline', async () => {
    const { user, services } = await renderNewForm({ draft });
    await act(async () => services.connectivity.emit(false));

    await user.press(getButton('Save tournament'));

    expect(await screen.findByText('0 of 11')).toBeOnTheScreen();
  });

  it('adds the family’s kept items to the checklist', async () => {
    const { user } = await renderNewForm(
      { draft },
      { checklistTemplates: [buildChecklistTemplate()] },
    );

    await user.press(getButton('Save tournament'));

    expect(await screen.findByText('0 of 12')).toBeOnTheScreen();
  });

  it('copies the entry deadline with “Same as entry”', async () => {
    const entryDeadline = '2027-01-12T14:00:00.000Z';
    const context = await renderNewForm({ draft: { ...draft, entryDeadline } });

    await context.user.press(getButton('Same as entry'));

    expect(await saveAndGetTournament(context)).toMatchObject({
      withdrawalDeadline: entryDeadline,
    });
  });

  it('warns when a sibling is in another city on those days', async () => {
    const leo = buildPlayer({ name: 'Leo' });
    const tournaments = [buildTournament({ ...draft, playerId: leo.id, city: 'Irvine' })];
    const { user } = await renderNewForm(
      { draft: { ...draft, playerId: player.id } },
      { players: [player, leo], tournaments },
    );

    await user.type(screen.getByLabelText('City'), 'Tucson');

    expect(screen.getByText(/Leo is in Irvine and Maya is in Tucson/)).toBeOnTheScreen();
  });

  it('marks an entered tournament as on the alternate list', async () => {
    const context = await renderNewForm({ draft });

    await context.user.press(getButton(/^More details/));
    await context.user.press(screen.getByRole('radio', { name: 'Entered' }));
    await context.user.press(screen.getByRole('switch', { name: /On the alternate list/ }));

    expect(await saveAndGetTournament(context)).toMatchObject({ isAlternate: true });
  });
});

describe('a new tournament’s player', () => {
  it('is not replaced by a sibling when another phone deletes the player', async () => {
    const players = [player, buildPlayer({ name: 'Leo', createdAt: '2026-12-01T00:00:00.000Z' })];
    const { user, api, store } = await renderNewForm({ draft }, { players });
    api.remove('players', player.id);
    await act(() => store.dispatch(pullChanges()));

    await user.press(getButton('Save tournament'));

    expect(screen.getByText('Not saved. This player has been deleted.')).toBeOnTheScreen();
    expect(api.list('tournaments')).toEqual([]);
  });

  it('gets a warning for an age group that ended before the start date', async () => {
    await renderNewForm(
      { draft: { startDate: '2027-03-06', circuit: 'usta', division: 'Girls 16' } },
      { players: [{ ...player, birthDate: '2010-03-18' }] },
    );

    expect(screen.getByText(/Maya’s last day in the 16s is Feb 28/)).toBeOnTheScreen();
  });
});

describe('a new tournament after earlier ones', () => {
  const earlier = buildTournament({
    playerId: player.id,
    name: 'Mesa Cup',
    startDate: '2026-03-07',
    endDate: '2026-03-08',
    circuit: 'usta',
    timezone: 'America/New_York',
    entryDeadline: '2026-02-26T16:59:00.000Z',
  });
  const renderForm = (params) => renderNewForm(params, { tournaments: [earlier] });

  beforeEach(() => jest.setSystemTime(Date.parse('2027-01-10T20:00:00Z')));

  it('starts on the calendar’s day', async () => {
    await renderForm({ date: '2027-02-13' });

    expect(getButton('Dates, Sat, Feb 13')).toBeOnTheScreen();
  });

  it('offers an earlier time without choosing it', async () => {
    const { user } = await renderForm({ draft });

    await user.press(getButton(/^Entry closes,/));
    await pickDate('2027-01-14');

    expect(screen.getByRole('radio', { name: '11:59 AM Eastern' })).not.toBeChecked();
  });

  it('offers no time whose zone would move the other deadline', async () => {
    const entryDeadline = '2027-01-12T14:00:00.000Z';
    const { user } = await renderForm({ draft: { ...draft, entryDeadline } });

    await user.press(getButton(/^Withdrawal closes,/));
    await pickDate('2027-01-14');

    expect(screen.getAllByRole('radio', { name: '11:59 AM Eastern' })).toHaveLength(1);
  });

  it('offers earlier names under “Going with”', async () => {
    const tournaments = [{ ...earlier, chaperoneName: 'Grandpa Joe' }];
    const { user, api } = await renderNewForm({ draft }, { tournaments });

    await user.press(getButton(/^More details/));
    await user.press(screen.getByRole('radio', { name: 'Grandpa Joe' }));
    await user.press(getButton('Save tournament'));

    await waitFor(() =>
      expect(api.list('tournaments')).toContainEqual(
        expect.objectContaining({ name: draft.name, chaperoneName: 'Grandpa Joe' }),
      ),
    );
  });

  it('is filled in from last year’s edition', async () => {
    const { user } = await renderForm();

    await user.press(getButton('From last year'));
    await user.press(screen.getByRole('radio', { name: /^Mesa Cup/ }));

    expect(getButton('Dates, Sat, Mar 6 – Sun, Mar 7')).toBeOnTheScreen();
  });
});

describe('an existing tournament', () => {
  it('sends only the edited field', async () => {
    const { user, api } = await renderEditForm({ entryDeadline: '2027-01-12T14:00:30.000Z' });

    await user.type(screen.getByLabelText('Notes'), 'Court 4');
    await user.press(getButton('Save tournament'));

    await waitFor(() => expect(listPatches(api)).toEqual([{ notes: 'Court 4' }]));
  });

  it('clears the pin with a changed address', async () => {
    const { user, api } = await renderEditForm({ address: '1 Main St', lat: 0, lng: 32.5 });

    await user.type(screen.getByLabelText('Address'), ' N');
    await user.press(getButton('Save tournament'));

    await waitFor(() =>
      expect(listPatches(api)).toEqual([{ address: '1 Main St N', lat: null, lng: null }]),
    );
  });

  it('asks before it saves a withdrawal', async () => {
    const { user, api } = await renderEditForm();

    await user.press(screen.getByRole('radio', { name: 'Withdrawn' }));
    await user.press(getButton('Save tournament'));
    expect(listPatches(api)).toEqual([]);
    await user.press(getButton('Yes, mark as withdrawn'));

    await waitFor(() => expect(listPatches(api)).toEqual([{ status: 'withdrawn' }]));
  });
});
