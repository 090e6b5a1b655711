import { Button, OfflineNote } from '../../../components';
import { useConfirmedCall } from '../../../hooks/useConfirmedCall';
import { leaveFamily } from '../requests';

export function LeaveFamilyButton({ ownerName }) {
  const { startCall, isRunning, isOffline } = useConfirmedCall();
  const dialog = {
    title: `Leave ${ownerName}’s family?`,
    message:
      'Their season is removed from your phone and reminders stop. You need a new invite to come back.',
    confirmLabel: 'Leave',
  };
  return (
    <>
      <OfflineNote action="leave the family" />
      <Button
        label="Leave family"
        variant="danger"
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={() => startCall(dialog, leaveFamily())}
      />
    </>
  );
}
