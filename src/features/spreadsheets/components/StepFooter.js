import { Button } from '../../../components';
import { RequestStatus } from './RequestStatus';

/**
 * A screen's primary button below the state of its request.
 *
 * @param {{request: {isRunning: boolean, isOffline: boolean, errorMessage: ?string}}} props
 */
export function StepFooter({ request, errorAction, isDisabled, ...buttonProps }) {
  const { isRunning, isOffline, errorMessage } = request;
  return (
    <>
      <RequestStatus errorMessage={errorMessage} isOffline={isOffline} action={errorAction} />
      <Button isLoading={isRunning} isDisabled={isDisabled || isOffline} {...buttonProps} />
    </>
  );
}
