import { act, screen } from '@testing-library/react-native';
import { buildPlayer } from '../../../../dev/jest/builders';
import { renderComponent } from '../../../../dev/jest/render';
import { buildCreate, saveWrites, selectPendingCount, selectSessionStatus } from '../../../store';
import { SignOutButton } from '../components/SignOutButton';

const getButton = (name) => screen.getByRole('button', { name });

async function pressSignOutWithUnsentChange() {
  const context = await renderComponent(<SignOutButton />);
  context.api.isReachable = false;
  await act(() => context.store.dispatch(saveWrites([buildCreate('players', buildPlayer())])));
  await context.user.press(getButton('Sign out'));
  return context;
}

it('warns about unsent changes', async () => {
  await pressSignOutWithUnsentChange();

  expect(screen.getByText('Sign out and lose 1 change?')).toBeOnTheScreen();
});

it('keeps the changes when the user stays', async () => {
  const { store, user } = await pressSignOutWithUnsentChange();

  await user.press(getButton('Stay signed in'));

  expect(selectPendingCount(store.getState())).toBe(1);
});

it('signs out offline when the user confirms', async () => {
  const { store, user } = await pressSignOutWithUnsentChange();

  await user.press(getButton('Sign out anyway'));

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});
