import { Button, OfflineNote, Section } from '../../../components';
import { useConfirmedCall } from '../../../hooks/useConfirmedCall';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { buildDeletionDialog, deleteAccount } from '../accountDeletion';

export function AccountActions({ account }) {
  const { signOut, isSigningOut } = useSignOut();
  const { startCall, isRunning, isOffline } = useConfirmedCall();
  return (
    <Section title="Account">
      <Button
        label="Sign out"
        icon="logout"
        variant="secondary"
        isLoading={isSigningOut}
        onPress={signOut}
      />
      <Button
        label="Delete account"
        variant="danger"
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={() => startCall(buildDeletionDialog(account), deleteAccount())}
      />
      <OfflineNote action="delete your account" />
    </Section>
  );
}
