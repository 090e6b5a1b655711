import { callApi, clearSession } from '../../store';
import { getOwnerName } from '../family/familyRules';

/** @import { Account } from '../../api/types' */

const SUBSCRIPTION_WARNING =
  'This doesn’t cancel a subscription. If you have one, cancel it separately in the App Store or Google Play.';

export const deleteAccount = () => async (dispatch) => {
  await dispatch(callApi({ method: 'delete', url: '/v1/me' }));
  await dispatch(clearSession());
};

/** @param {Account} account */
export function buildDeletionDialog(account) {
  if (account.role === 'member') {
    return {
      title: 'Delete your account?',
      message: `You leave ${getOwnerName(account)}’s family, and what you added stays with them. This can’t be undone.\n\n${SUBSCRIPTION_WARNING}`,
      confirmLabel: 'Delete my account',
    };
  }
  return {
    title: 'Delete your account and family?',
    message: `Every player, tournament, booking and expense is deleted for everyone in your family. This can’t be undone.\n\n${SUBSCRIPTION_WARNING}`,
    confirmLabel: 'Delete everything',
  };
}
