import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, ScreenHeader, ScrollScreen, Skeleton } from '../../../components';
import { selectAccount } from '../../../store';
import { BenefitTable } from '../components/BenefitTable';
import { LegalLinks } from '../components/LegalLinks';
import { ManageButton } from '../components/ManageButton';
import { OfferCard } from '../components/OfferCard';
import { PaywallHero } from '../components/PaywallHero';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { useOffer } from '../hooks/useOffer';
import { clearPurchaseOutcome, selectPurchase } from '../purchase';
import { getPurchaseNotice } from '../purchaseNotices';
import { describeSubscription } from '../subscriptionText';

export function PaywallScreen() {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  const offerState = useOffer();
  const purchase = useSelector(selectPurchase);
  const isOwner = account.role === 'owner';
  const isActive = account.family.subscriptionActive;
  const isOfferShown = isOwner && !isActive;
  const notice = getPurchaseNotice(purchase, isActive);

  useEffect(() => () => dispatch(clearPurchaseOutcome()), [dispatch]);

  const ownerFooter = (
    <>
      {notice ? <Banner {...notice} /> : null}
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
