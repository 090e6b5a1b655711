import { act, fireEvent, screen } from '@testing-library/react-native';
import { object } from 'yup';
import { buildAccount, buildPlayer, buildTournament } from '../../dev/jest/builders';
import { renderComponent } from '../../dev/jest/render';
import { FormScreen, TextField } from '../components';
import { pullChanges } from '../store';
import { DraftBanner } from './DraftBanner';
import { useRecordForm } from './useRecordForm';

const player = buildPlayer();
const tournament = buildTournament({ playerId: player.id, name: 'Desert Open', city: 'Tucson' });
const records = { players: [player], tournaments: [tournament] };

function Form(props) {
  const { form, save, draftOffer } = useRecordForm({
    collection: 'tournaments',
    draftScope: player.id,
    schema: object(),
    toValues: (record) => ({ name: record?.name ?? '', city: record?.city ?? '' }),
    toFields: (values) => values,
    buildCreateFields: () => ({ playerId: player.id }),
    ...props,
  });
  return (
    <FormScreen form={form} saveLabel="Save" onSave={save}>
      <DraftBanner offer={draftOffer} />
      <TextField name="name" label="Name" />
      <TextField name="city" label="City" />
    </FormScreen>
  );
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const queryRestoreButton = () => screen.queryByRole('button', { name: 'Restore' });

/** Types a name, and switches to another app. */
async function startDraft(props, options) {
  const context = await renderComponent(<Form {...props} />, { records, ...options });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Spring Cup'));
  await act(async () => context.services.lifecycle.emit(false));
  return context;
}

async function relaunch({ device, stop }, props) {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await stop();
  screen.unmount();
  const context = await renderComponent(<Form {...props} />, { device });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return context;
}

it('restores the text after the app was killed', async () => {
  await relaunch(await startDraft());

  await press('Restore');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring Cup');
});

it('asks before restored text is discarded', async () => {
  await relaunch(await startDraft());
  await press('Restore');

  await press('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the draft while the offer is unanswered', async () => {
  await relaunch(await relaunch(await startDraft()));

  expect(queryRestoreButton()).toBeOnTheScreen();
});

it("keeps another parent's change when an edit is restored", async () => {
  const props = { recordId: tournament.id };
  const context = await startDraft(props);
  context.api.put('tournaments', { ...tournament, city: 'Phoenix' });
  await relaunch(context, props);

  await press('Restore');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Phoenix');
});

it("does not offer one player's draft for another", async () => {
  await relaunch(await startDraft(), { draftScope: 'sibling' });

  expect(queryRestoreButton()).toBeNull();
});

it.each([
  ['saved', ['Save']],
  ['discarded', ['Close', 'Discard']],
])('offers nothing after the form was %s', async (_title, buttonNames) => {
  const context = await startDraft();
  for (const name of buttonNames) {
    await press(name);
  }

  await relaunch(context);

  expect(queryRestoreButton()).toBeNull();
});

it('offers a dismissed draft no more', async () => {
  const context = await relaunch(await startDraft());
  await press('Dismiss');

  await relaunch(context);

  expect(queryRestoreButton()).toBeNull();
});

it('removes the draft from storage when the member loses full access', async () => {
  const account = buildAccount({ role: 'member' });
  const { api, services, store } = await startDraft({}, { account });

  api.setAccount({ ...account, access: 'calendar' });
  await act(() => store.dispatch(pullChanges()));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect([...services.storage.values.values()].join()).not.toContain('Spring Cup');
});
