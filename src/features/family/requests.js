import { callAndPull, callApi, pullChanges } from '../../store';

/** @import { Invite, Thunk } from '../../api/types' */

/** Queued writes belong to the current family, so they are sent before the user leaves it. */
const changeFamily = (request) => async (dispatch) => {
  await dispatch(pullChanges());
  await dispatch(callAndPull(request));
};

/**
 * `displayName`, when given, is saved first, because the invite is signed with it.
 *
 * @returns {Thunk<Invite>}
 */
export const createInvite =
  ({ email, isScheduleOnly, displayName }) =>
  async (dispatch) => {
    if (displayName) {
      await dispatch(callApi({ method: 'patch', url: '/v1/me', data: { displayName } }));
    }
    const data = { email, isScheduleOnly };
    return dispatch(callAndPull({ method: 'post', url: '/v1/invites', data }));
  };

export const revokeInvite = (id) => callAndPull({ method: 'delete', url: `/v1/invites/${id}` });

export const updateMember = (userId, data) =>
  callAndPull({ method: 'patch', url: `/v1/members/${userId}`, data });

export const removeMember = (userId) =>
  callAndPull({ method: 'delete', url: `/v1/members/${userId}` });

export const acceptInvite = (code) =>
  changeFamily({ method: 'post', url: '/v1/invites/accept', data: { code } });

export const leaveFamily = () => changeFamily({ method: 'delete', url: '/v1/me/membership' });
