import { useDispatch } from 'react-redux';
import { Banner, Button, ListRow, RowGroup, Sheet, Text } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { callApi, pullChanges } from '../../../store';

export function ConsentSheet({ onAllow, onDecline }) {
  const dispatch = useDispatch();
  // Not a queued write: the request that follows needs the server to have the consent already.
  const { startCall, isRunning, errorMessage } = useServerCall(async () => {
    await dispatch(callApi({ method: 'patch', url: '/v1/me', data: { hasAiConsent: true } }));
    await dispatch(pullChanges());
    onAllow();
  });

  const footer = (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button label="Allow" isLoading={isRunning} onPress={() => startCall()} />
      <Button label="Not now" variant="text" onPress={onDecline} />
    </>
  );

  return (
    <Sheet isOpen title="Allow AI features?" onClose={onDecline} footer={footer}>
      <Text color="textMuted">
        The assistant, extra meal ideas and pasted pages and bookings use outside services. You can
        turn this off in Settings.
      </Text>
      <RowGroup>
        <ListRow
          icon="creation-outline"
          title="Sent to the AI provider"
          subtitle="Your player’s age, playing style, hand, allergies and upcoming tournaments, and what you type or paste"
        />
        <ListRow
          icon="magnify"
          title="Sent to the search service"
          subtitle="The words of a tournament lookup"
        />
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title="Never sent"
          subtitle="The name and birth date on your player’s profile, or your saved expenses, bookings and scores"
        />
      </RowGroup>
    </Sheet>
  );
}
