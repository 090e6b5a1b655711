import { callAndPull, pullChanges } from '../../store';

/** @import { Invite, Thunk } from '../../api/types' */

/** Queued writes belong to the current family, so they are sent before the user leaves it. */
const changeFamily = (request) => async (dispatch) => {
  await dispatch(pullChanges());
  await dispatch(callAndPull(request));
};

/** @returns {Thunk<Invite>} */
export const createInvite = (email) =>
  callAndPull({ method: 'post', url: '/v1/invites', data: { email } });

export const revokeInvite = (id) => callAndPull({ method: 'delete', url: `/v1/invites/${id}` });

export const removeMember = (userId) =>
  callAndPull({ method: 'delete', url: `/v1/members/${userId}` });

export const acceptInvite = (code) =>
  changeFamily({ method: 'post', url: '/v1/invites/accept', data: { code } });

export const leaveFamily = () => changeFamily({ method: 'delete', url: '/v1/me/membership' });
