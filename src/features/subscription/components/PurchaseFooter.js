import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button, OfflineNote } from '../../../components';
import { selectIsOffline } from '../../../store';
import { startPurchase } from '../purchase';

export function PurchaseFooter({ offerState: { status, offer, reload }, purchase }) {
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const { operation, receipt } = purchase;
  return (
    <>
      <OfflineNote action="subscribe or restore" />
      {status === 'failed' ? (
        <Banner
          tone="danger"
          message="We couldn’t get the price from the store."
          action={{ label: 'Try again', onPress: reload }}
        />
      ) : null}
      {status === 'unavailable' ? (
        <Banner
          title="Subscriptions aren’t available yet"
          message="You keep full access, and members still see the calendar."
        />
      ) : null}
      <Button
        label={offer ? `Subscribe for ${offer.price} a ${offer.period}` : 'Subscribe'}
        isLoading={operation === 'purchase'}
        isDisabled={!offer || isOffline || operation === 'restore' || Boolean(receipt)}
        onPress={() => dispatch(startPurchase('purchase'))}
      />
      <Button
        label="Restore purchase"
        variant="text"
        isCompact
        isLoading={operation === 'restore'}
        isDisabled={isOffline || operation === 'purchase'}
        onPress={() => dispatch(startPurchase('restore'))}
      />
    </>
  );
}
