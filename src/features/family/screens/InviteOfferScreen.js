import { Button, EmptyState, OfflineNote, ScreenHeader, ScrollScreen } from '../../../components';
import { JoinError } from '../components/JoinError';
import { useJoinFamily } from '../hooks/useJoinFamily';

/** Takes the whole invite, so that the screen can still explain one that has been revoked. */
export function InviteOfferScreen({ navigation, route }) {
  const { code, ownerName, ownerEmail } = route.params.invite;
  const { startCall, isRunning, isOffline, error, errorMessage } = useJoinFamily();

  const footer = (
    <>
      <OfflineNote action="join a family" />
      <Button
        label="Join family"
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={() => startCall(code)}
      />
      <Button label="Not now" variant="secondary" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <ScrollScreen header={<ScreenHeader title="Your invite" leading="none" />} footer={footer}>
      <JoinError error={error} errorMessage={errorMessage} />
      <EmptyState
        title={`Join ${ownerName}’s family`}
        message={`${ownerEmail} invited you. You’ll see every tournament and deadline, and get reminded before entries close.`}
      />
    </ScrollScreen>
  );
}
