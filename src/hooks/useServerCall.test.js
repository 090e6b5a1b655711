import { act, fireEvent, screen } from '@testing-library/react-native';
import { useDispatch } from 'react-redux';
import { createProblem } from '../../dev/jest/createFakeApi';
import { renderComponent } from '../../dev/jest/render';
import { Button, Text } from '../components';
import { callApi } from '../store';
import { useServerCall } from './useServerCall';

function InviteButton() {
  const dispatch = useDispatch();
  const { startCall, isRunning, isOffline, errorMessage } = useServerCall(
    () => dispatch(callApi({ method: 'post', url: '/v1/invites' })),
    { messages: { already_member: 'They are already in your family.' } },
  );
  return (
    <>
      <Button label="Invite" isLoading={isRunning} isDisabled={isOffline} onPress={startCall} />
      <Text>{errorMessage}</Text>
    </>
  );
}

const getButton = () => screen.getByRole('button', { name: 'Invite' });

it('is busy and ignores a second tap until the response arrives', async () => {
  const { api } = await renderComponent(<InviteButton />);
  const handleInvite = jest.fn(() => new Promise(() => {}));
  api.on('post', '/v1/invites', handleInvite);
  const button = getButton();

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(handleInvite).toHaveBeenCalledTimes(1);
  expect(getButton()).toBeBusy();
});

it.each([
  ['timeout', 'That took too long. Check your connection and try again.'],
  [createProblem(409, 'already_member'), 'They are already in your family.'],
])('explains the failure %j and allows a retry', async (failure, expectedMessage) => {
  const { api, user } = await renderComponent(<InviteButton />);
  api.failNext('post', '/v1/invites', failure);

  await user.press(getButton());

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getButton()).toBeEnabled();
});
