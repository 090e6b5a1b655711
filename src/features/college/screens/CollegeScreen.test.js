import { act, screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildCoachContact,
  buildCollegeStep,
  buildPlayer,
  buildRating,
} from '../../../../dev/jest/builders';
import { createProblem } from '../../../../dev/jest/createFakeApi';
import { renderScreen } from '../../../../dev/jest/render';
import { buildCreate, pullChanges, saveWrites } from '../../../store';

const maya = buildPlayer({ name: 'Maya', birthDate: '2012-06-01', graduationYear: 2030 });
const leo = buildPlayer({
  name: 'Leo',
  birthDate: '2011-06-01',
  createdAt: '2099-01-01T00:00:00.000Z',
});
const utr = buildRating({ playerId: maya.id, value: '6.42', recordedOn: '2027-01-04' });
const contact = buildCoachContact({ playerId: maya.id });

const getButton = (name) => screen.getByRole('button', { name });
const getCheckbox = (name) => screen.getByRole('checkbox', { name });

const renderCollege = (records, routeName = 'College', params) =>
  renderScreen(routeName, { params, records: { players: [maya, leo], ...records } });

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T20:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('access', () => {
  it('names the unlock date for a player who turns 13 tomorrow', async () => {
    await renderCollege({ players: [{ ...maya, birthDate: '2014-01-11' }] });

    expect(screen.getByRole('heading', { name: 'Available from age 13' })).toBeOnTheScreen();
    expect(screen.getByText(/open on Jan 11, 2027/)).toBeOnTheScreen();
  });

  it('locks the row in More under 13', async () => {
    await renderCollege({ players: [{ ...maya, birthDate: '2014-01-11' }] }, 'More');

    expect(getButton(/Available from age 13/)).toBeOnTheScreen();
  });

  it('opens on the 13th birthday', async () => {
    await renderCollege({ players: [{ ...maya, birthDate: '2014-01-10' }] });

    expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
  });

  it('shows the view-only state to a member without full access', async () => {
    await renderScreen('College', {
      records: { players: [{ ...maya, birthDate: undefined }] },
      account: buildAccount({ access: 'calendar', role: 'member' }),
    });

    expect(screen.getByText('You have view-only access')).toBeOnTheScreen();
  });

  it("omits a sibling's records", async () => {
    await renderCollege({
      collegeSteps: [buildCollegeStep({ playerId: leo.id })],
      ratings: [{ ...utr, playerId: leo.id }],
      coachContacts: [{ ...contact, playerId: leo.id }],
    });

    expect(screen.getByText('0 of 14')).toBeOnTheScreen();
    expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
    expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
  });
});

describe('steps', () => {
  it('checks the next step, and only it, on a double tap', async () => {
    const { user } = await renderCollege();
    const step = getCheckbox(/Up next/);

    await user.press(step);
    await user.press(step);

    expect(screen.getByText('1 of 14')).toBeOnTheScreen();
  });

  it('marks the following step as next once one is checked', async () => {
    const { user } = await renderCollege();

    await user.press(getCheckbox(/Plan your core courses/));

    expect(getCheckbox(/Create an NCAA profile/)).toHaveTextContent(/Up next/);
  });

  it('keeps the same rows while steps are checked', async () => {
    const collegeSteps = ['track_rating', 'plan_core_courses'].map((stepKey) =>
      buildCollegeStep({ playerId: maya.id, stepKey }),
    );
    const { user } = await renderCollege({ collegeSteps });

    await user.press(getCheckbox(/Create an NCAA profile/));

    expect(getCheckbox(/Create an NCAA profile/)).toBeChecked();
  });

  it('folds a finished grade until it is pressed', async () => {
    const collegeSteps = [buildCollegeStep({ playerId: maya.id, stepKey: 'track_rating' })];
    const { user } = await renderCollege({ collegeSteps }, 'CollegeSteps');

    await user.press(getButton('2025–26 · All done'));

    expect(getCheckbox(/Start tracking a rating/)).toBeChecked();
  });

  it('explains a step with its date of review', async () => {
    const { user } = await renderCollege();

    await user.press(getButton('About: Plan your core courses'));

    expect(screen.getByText(/16 core courses/)).toBeOnTheScreen();
    expect(screen.getByText(/Reviewed Jan 10, 2027/)).toBeOnTheScreen();
  });

  it('clears the graduation year', async () => {
    const { api, user } = await renderCollege({}, 'CollegeSteps');

    await user.press(getButton(/Graduation year/));
    await user.press(screen.getByRole('radio', { name: 'Not sure yet' }));

    expect(api.list('players')).toContainEqual({ ...maya, graduationYear: null });
  });
});

describe('ratings', () => {
  async function saveRating(user, value) {
    await user.paste(screen.getByLabelText('Rating'), value);
    await user.press(getButton('Save rating'));
  }

  it('names the range of the chosen system', async () => {
    const { user } = await renderCollege({}, 'RatingForm');

    await saveRating(user, '24.1');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 1.00 to 16.50/);
  });

  it('rejects a second rating of one system on one day', async () => {
    const { user } = await renderCollege(
      { ratings: [{ ...utr, recordedOn: '2027-01-10' }] },
      'RatingForm',
    );

    await saveRating(user, '6.5');

    expect(screen.getByRole('alert')).toHaveTextContent(/already has a rating/);
  });

  it('shows the system of the rating just saved', async () => {
    const { user } = await renderCollege({ ratings: [utr] });

    await user.press(getButton('Add rating'));
    await user.press(screen.getByRole('radio', { name: 'TennisRecruiting' }));
    await user.press(screen.getByRole('radio', { name: 'Blue Chip' }));
    await user.press(getButton('Save rating'));

    expect(screen.getByRole('radio', { name: 'TennisRecruiting' })).toBeChecked();
    expect(screen.getByText('Blue Chip')).toBeOnTheScreen();
  });

  it('sends only the changed value of an edited rating', async () => {
    const { api, user } = await renderCollege({ ratings: [utr] }, 'RatingForm', {
      ratingId: utr.id,
    });

    await saveRating(user, '6,5');

    expect(api.requests.find(({ method }) => method === 'patch').data).toEqual({ value: '6.50' });
  });
});

describe('coach contacts', () => {
  it("prefills the school when adding from a school's screen", async () => {
    const { user } = await renderCollege({ coachContacts: [contact] });

    await user.press(getButton(/Lakeside University/));
    await user.press(getButton('Add contact'));

    expect(screen.getByLabelText('School')).toHaveDisplayValue('Lakeside University');
  });

  it('sends only the changed notes of an edited contact', async () => {
    const { api, user } = await renderCollege({ coachContacts: [contact] }, 'CoachContactForm', {
      contactId: contact.id,
    });

    await user.paste(screen.getByLabelText('Notes'), 'Call back in June');
    await user.press(getButton('Save contact'));

    expect(api.requests.find(({ method }) => method === 'patch').data).toEqual({
      notes: 'Call back in June',
    });
  });
});

describe('rejected writes', () => {
  async function renderRejected(collection, record) {
    const context = await renderCollege({}, 'RejectedWrites');
    const errors = [{ field: 'playerId', code: 'under_age' }];
    context.api.failNext('post', '/v1/', createProblem(422, 'validation_failed', { errors }));
    await act(async () => {
      await context.store.dispatch(saveWrites([buildCreate(collection, record)]));
      await context.store.dispatch(pullChanges());
    });
    return context;
  }

  it('names a step by its title', async () => {
    await renderRejected(
      'collegeSteps',
      buildCollegeStep({ playerId: maya.id, stepKey: 'track_rating' }),
    );

    expect(screen.getByText('Start tracking a rating')).toBeOnTheScreen();
  });

  it('names a Blue Chip rating in words', async () => {
    await renderRejected('ratings', { ...utr, system: 'tennis_recruiting', value: 'blue_chip' });

    expect(screen.getByText('Blue Chip')).toBeOnTheScreen();
  });

  describe.each([
    ['ratings', { ...utr, playerId: leo.id }, 'Save rating'],
    ['coachContacts', { ...contact, playerId: leo.id }, 'Save contact'],
  ])('to %s', (collection, record, saveLabel) => {
    it("reopen with the server's error", async () => {
      const { user } = await renderRejected(collection, record);

      await user.press(getButton(/^Edit/));

      expect(screen.getByRole('alert', { name: 'Available from age 13' })).toBeOnTheScreen();
    });

    it('are saved again for their own player', async () => {
      const { api, user } = await renderRejected(collection, record);

      await user.press(getButton(/^Edit/));
      await user.press(getButton(saveLabel));

      expect(api.list(collection)).toEqual([record]);
    });
  });
});
