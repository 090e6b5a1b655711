import { useSelector } from 'react-redux';
import { Banner, ScreenHeader, ScrollScreen, Skeleton } from '../../../components';
import { selectAccount } from '../../../store';
import { BenefitTable } from '../components/BenefitTable';
import { LegalLinks } from '../components/LegalLinks';
import { ManageButton } from '../components/ManageButton';
import { OfferCard } from '../components/OfferCard';
import { PaywallHero } from '../components/PaywallHero';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { useOffer } from '../hooks/useOffer';
import { usePurchase } from '../hooks/usePurchase';
import { PURCHASE_NOTICES } from '../purchaseNotices';
import { describeSubscription } from '../subscriptionText';

export function PaywallScreen() {
  const account = useSelector(selectAccount);
  const offerState = useOffer();
  const purchase = usePurchase();
  const isOwner = account.role === 'owner';
  const isActive = account.family.subscriptionActive;
  const isOfferShown = isOwner && !isActive;
  const notice = PURCHASE_NOTICES[purchase.outcome];
  // A pull can activate the subscription after its confirmation seemed to fail.
  const hasNotice = notice && (!isActive || notice.tone === 'success');

  const ownerFooter = (
    <>
      {hasNotice ? <Banner {...notice} /> : null}
      {isActive ? <ManageButton /> : <PurchaseFooter offerState={offerState} purchase={purchase} />}
    </>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Subscription" leading="close" />}
      footer={isOwner ? ownerFooter : null}
    >
      <PaywallHero members={account.members} {...describeSubscription(account)} />
      <BenefitTable />
      {isOfferShown && offerState.status === 'loading' ? <Skeleton rowCount={1} /> : null}
      {isOfferShown && offerState.offer ? <OfferCard offer={offerState.offer} /> : null}
      <LegalLinks />
    </ScrollScreen>
  );
}
