import { Banner } from '../components';

/** @param {{offer: ?{restore: () => void, dismiss: () => void}}} props From `useRecordForm`. */
export function DraftBanner({ offer }) {
  return offer ? (
    <Banner
      tone="accent"
      icon="history"
      message="You have an unsaved draft."
      action={{ label: 'Restore', onPress: offer.restore }}
      onDismiss={offer.dismiss}
    />
  ) : null;
}
