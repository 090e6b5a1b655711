import { Banner, Button, Text } from '../../../components';

export function SuggestFooter({ request, onSuggest }) {
  const { isRunning, isOffline, hasNoSafeMeals, errorMessage, unresolvedAllergies } = request;
  const failureMessage = hasNoSafeMeals ? 'No safe suggestions; try again' : errorMessage;
  const isDisabled = isOffline || unresolvedAllergies.length > 0;
  return (
    <>
      {isDisabled ? (
        <Text variant="secondary" align="center">
          {isOffline ? 'Suggestions need a connection.' : 'Sort out the allergy above first.'}
        </Text>
      ) : null}
      {failureMessage && !isDisabled ? (
        <Banner
          tone="danger"
          message={failureMessage}
          action={{ label: 'Retry', onPress: onSuggest }}
        />
      ) : null}
      <Button
        label={isRunning ? 'Finding meals…' : 'Suggest meals'}
        icon="creation"
        isLoading={isRunning}
        isDisabled={isDisabled}
        onPress={onSuggest}
      />
    </>
  );
}
