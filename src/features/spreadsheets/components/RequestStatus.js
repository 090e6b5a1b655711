import { Banner, Text } from '../../../components';

/** Says why the button below it failed or is disabled. */
export function RequestStatus({ errorMessage, isOffline, action }) {
  if (errorMessage) {
    return <Banner tone="danger" message={errorMessage} action={action} />;
  }
  return isOffline ? (
    <Text variant="secondary" align="center">
      Spreadsheets need a connection.
    </Text>
  ) : null;
}
