import { Banner, Button, OfflineNote } from '../../../components';

export function PurchaseFooter({ offerState: { status, offer, reload }, purchase }) {
  const { start, operation, outcome, isOffline } = purchase;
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
        isDisabled={!offer || isOffline || operation === 'restore' || outcome === 'unconfirmed'}
        onPress={() => start('purchase')}
      />
      <Button
        label="Restore purchase"
        variant="text"
        isCompact
        isLoading={operation === 'restore'}
        isDisabled={isOffline || operation === 'purchase'}
        onPress={() => start('restore')}
      />
    </>
  );
}
