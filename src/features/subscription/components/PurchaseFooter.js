import { Button } from '../../../components';
import { OfflineNote } from '../../sync/components/OfflineNote';
import { LegalLinks } from './LegalLinks';

export function PurchaseFooter({ offer, purchase }) {
  const { start, operation, outcome, isOffline } = purchase;
  return (
    <>
      <OfflineNote action="subscribe or restore" />
      <Button
        label={offer ? `Subscribe for ${offer.price} a ${offer.period}` : 'Subscribe'}
        isLoading={operation === 'purchase'}
        isDisabled={!offer || isOffline || operation === 'restore' || outcome === 'unconfirmed'}
        onPress={() => start('purchase')}
      />
      <LegalLinks>
        <Button
          label="Restore purchase"
          variant="text"
          isCompact
          isLoading={operation === 'restore'}
          isDisabled={isOffline || operation === 'purchase'}
          onPress={() => start('restore')}
        />
      </LegalLinks>
    </>
  );
}
