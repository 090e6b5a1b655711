import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { object, string } from 'yup';
import { buildExpense, buildPlayer, buildTournament } from '../../dev/jest/builders';
import { createProblem } from '../../dev/jest/createFakeApi';
import { renderComponent } from '../../dev/jest/render';
import { startTestStore } from '../../dev/jest/startTestStore';
import { FormScreen, TextField } from '../components';
import { buildCreate, buildUpdate, pullChanges, saveWrites, selectRejectedWrites } from '../store';
import { useRecordForm } from './useRecordForm';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id, name: 'Desert Open', city: 'Tucson' });
const records = { players: [player], tournaments: [tournament] };

function Form(props) {
  const { form, save } = useRecordForm({
    ...props,
    collection: 'tournaments',
    schema: object({ name: string().required('Enter a name') }),
    toValues: (record) => ({ name: record?.name ?? '', city: record?.city ?? '' }),
    toFields: (values) => values,
    buildCreateFields: () => ({ playerId: player.id }),
  });
  return (
    <FormScreen form={form} saveLabel="Save" onSave={save}>
      <TextField name="name" label="Name" />
      <TextField name="city" label="City" />
    </FormScreen>
  );
}

const enterName = (name) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Name'), name));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const listWrites = (api) => api.requests.filter(({ url }) => url.startsWith('/v1/tournaments'));

it('saves once on a double tap', async () => {
  const { api } = await renderComponent(<Form />, { records });
  await enterName('Spring Cup');
  const button = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listWrites(api)).toHaveLength(1);
});

it('closes without a question after saving', async () => {
  const { navigation } = await renderComponent(<Form />, { records });
  await enterName('Spring Cup');

  await press('Save');

  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

it('sends only the changed field, also when another one changed on the server', async () => {
  const { api, store } = await renderComponent(<Form recordId={tournament.id} />, { records });
  await enterName('Spring Cup');
  api.put('tournaments', { ...tournament, city: 'Phoenix' });
  await act(() => store.dispatch(pullChanges()));

  await press('Save');

  expect(listWrites(api).map(({ data }) => data)).toEqual([{ name: 'Spring Cup' }]);
});

it('says that its record was deleted while it was open, and keeps the values', async () => {
  const { api, store } = await renderComponent(<Form recordId={tournament.id} />, { records });
  await enterName('Spring Cup');
  api.remove('tournaments', tournament.id);
  await act(() => store.dispatch(pullChanges()));

  await press('Save');

  expect(screen.getByText('Not saved. This tournament has been deleted.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring Cup');
  expect(listWrites(api)).toEqual([]);
});

it('sends nothing when nothing changed', async () => {
  const { api } = await renderComponent(<Form recordId={tournament.id} />, { records });

  await press('Save');

  expect(listWrites(api)).toEqual([]);
});

it('shows a storage failure and saves on the next tap', async () => {
  const { api, services } = await renderComponent(<Form />, { records });
  await enterName('Spring Cup');
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await press('Save');
  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  await press('Save');

  expect(listWrites(api)).toHaveLength(1);
});

it.each([
  ['Keep editing', 'Subject'],
  ['Discard', 'Previous'],
])('asks before leaving a changed form: %s', async (answer, expectedRoute) => {
  const { navigation } = await renderComponent(<Form />, { records });
  await enterName('Spring Cup');

  await press('Close');
  await press(answer);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});

describe('a rejected write', () => {
  async function reopenRejectedCreate() {
    const { api, device, store, stop } = await startTestStore({ records });
    const write = buildCreate(
      'tournaments',
      buildTournament({ playerId: player.id, name: 'Long' }),
    );
    const expense = buildExpense({ playerId: player.id, tournamentId: write.id });
    const errors = [{ field: 'name', code: 'too_long' }];
    api.failNext('post', '/v1/tournaments', createProblem(422, 'validation_failed', { errors }));
    await store.dispatch(saveWrites([write, buildCreate('expenses', expense)]));
    await store.dispatch(pullChanges());
    await stop();
    return { write, ...(await renderComponent(<Form rejectedWriteKey={write.key} />, { device })) };
  }

  it('does not undo a newer edit when it is corrected', async () => {
    const { api, device, store, stop } = await startTestStore({ records });
    const write = buildUpdate('tournaments', tournament.id, { name: 'Long', city: 'Mesa' });
    const newerWrite = buildUpdate('tournaments', tournament.id, { city: 'Tempe' });
    api.failNext('patch', '/v1/tournaments', createProblem(422, 'validation_failed'));
    await store.dispatch(saveWrites([write, newerWrite]));
    await store.dispatch(pullChanges());
    await stop();
    await renderComponent(<Form rejectedWriteKey={write.key} />, { device });
    await enterName('Short');

    await press('Save');

    expect(api.list('tournaments')).toMatchObject([{ name: 'Short', city: 'Tempe' }]);
  });

  it('reopens with its values and field errors', async () => {
    await reopenRejectedCreate();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Long');
    expect(screen.getByText('This is too long')).toBeOnTheScreen();
  });

  it('focuses the field of its first error', async () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();

    await reopenRejectedCreate();

    expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Name']);
  });

  it('is replaced by the correction, which its dependents follow', async () => {
    const { api, store, write } = await reopenRejectedCreate();
    await enterName('Short');

    await press('Save');

    expect(api.list('tournaments')).toContainEqual({ ...write.fields, name: 'Short' });
    expect(api.list('expenses')).toMatchObject([{ tournamentId: write.id }]);
    expect(selectRejectedWrites(store.getState())).toEqual([]);
  });
});
