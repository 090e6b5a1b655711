import { formatDate } from '../../utils/dates';
import { getDateInZone } from '../../utils/timezones';
import { describeSubscribedAccess, getOwnerName } from '../family/familyRules';

/** @import { Account, Family } from '../../api/types' */

const formatExpiryDate = ({ subscriptionExpiresAt, timezone }) =>
  formatDate(getDateInZone(subscriptionExpiresAt, timezone));

/** @param {Family} family */
export const summarizeSubscription = (family) =>
  family.subscriptionActive
    ? `Active until ${formatExpiryDate(family)}`
    : 'Members are view-only without it';

/** @param {Account} account */
export function describeSubscription(account) {
  const { family, role } = account;
  const memberNote = `${getOwnerName(account)} manages your family’s subscription.`;
  if (family.subscriptionActive) {
    const note = role === 'owner' ? 'It renews unless you cancel in the store.' : memberNote;
    return {
      title: describeSubscribedAccess(account),
      message: `${summarizeSubscription(family)}. ${note}`,
    };
  }
  const ownerNote = family.subscriptionExpiresAt
    ? `Your subscription ended on ${formatExpiryDate(family)}. Nothing was deleted.`
    : 'One subscription covers everyone you invite. A coach can stay schedule-only.';
  return { title: 'Share the season’s work', message: role === 'owner' ? ownerNote : memberNote };
}
