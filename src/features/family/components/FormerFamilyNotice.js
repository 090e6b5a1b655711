import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { selectFormerOwnerName, setFormerOwnerName } from '../formerFamily';

/** Explains the empty app to a member who is no longer in a family, until it is dismissed. */
export function FormerFamilyNotice() {
  const dispatch = useDispatch();
  const ownerName = useSelector(selectFormerOwnerName);
  return ownerName ? (
    <Banner
      tone="warning"
      icon="account-off-outline"
      title={`You’re no longer in ${ownerName}’s family`}
      message={`Its reminders have stopped. To go back, ask ${ownerName} for a new invite.`}
      onDismiss={() => dispatch(setFormerOwnerName(null))}
    />
  ) : null;
}
