import { WRITE_TARGETS } from './collections';
import { appendWrites, removeRejectedWrite, requeueRejectedWrite } from './queueRules';
import { selectParentName, selectRecord, selectShares } from './selectors';

const callSession =
  (callback) =>
  (_dispatch, _getState, { sessionManager }) =>
    callback(sessionManager);

const selectSavedRecord = (state, { collection, id }) =>
  collection === 'purchases' ? selectShares(state, id)[0] : selectRecord(state, collection, id);

function getLabels(state, write) {
  const getLabel = WRITE_TARGETS[write.collection]?.getLabel;
  if (!getLabel) {
    return { label: '' };
  }
  const record = {
    ...(write.type !== 'create' && selectSavedRecord(state, write)),
    ...write.fields,
  };
  return { label: String(getLabel(record) ?? ''), parentName: selectParentName(state, record) };
}

/**
 * Resolves once all of `writes` are stored, and rejects, storing none, when storage fails.
 * `replacedKey` names a rejected write that they correct.
 *
 * @param {import('./writes').Write[]} writes
 */
export const saveWrites =
  (writes, { replacedKey } = {}) =>
  async (_dispatch, getState, { sessionManager }) => {
    const state = getState();
    const familyId = state.cache.account.family.id;
    const queued = writes.map((write) => ({ ...write, familyId, ...getLabels(state, write) }));
    await sessionManager.updateQueue((queue) => appendWrites(queue, queued, replacedKey));
  };

export const retryRejectedWrite = (key) =>
  callSession((session) => session.updateQueue((queue) => requeueRejectedWrite(queue, key)));

export const discardRejectedWrite = (key) =>
  callSession((session) => session.updateQueue((queue) => removeRejectedWrite(queue, key)));

/** Sends the pending writes and pulls. Resolves with whether that succeeded; never rejects. */
export const pullChanges = () => callSession((session) => session.synchronize());

/**
 * Sends a request outside the queue. Resolves with the body, or rejects with an `ApiError`.
 *
 * @param {import('axios').AxiosRequestConfig} request
 */
export const callApi =
  (request) =>
  async (_dispatch, _getState, { api }) =>
    (await api.request(request)).data;

/** Pulls after a failure too: a rejection usually means that the cached account is out of date. */
export const callAndPull = (request) => async (dispatch) => {
  try {
    const body = await dispatch(callApi(request));
    await dispatch(pullChanges());
    return body;
  } catch (error) {
    dispatch(pullChanges());
    throw error;
  }
};

export const restoreSession = () => callSession((session) => session.restoreSession());

export const requestSignInCode = (email) =>
  callApi({ method: 'post', url: '/v1/auth/codes', data: { email } });

export const signIn =
  ({ email, code }) =>
  async (_dispatch, _getState, { api, services: { locale }, sessionManager }) => {
    const { data } = await api.post('/v1/auth/sessions', {
      email,
      code,
      timezone: locale.getTimezone(),
      currency: locale.getCurrency(),
    });
    await sessionManager.beginSession(data.token);
  };

/** Clears the phone's data, unsent writes included, without calling the server. */
export const clearSession = () => callSession((session) => session.endSession());

/** Resolves with the number of unsent writes that expired sessions left on this phone. */
export const countKeptWrites = () => callSession((session) => session.countKeptWrites());

export const discardKeptWrites = () => callSession((session) => session.discardKeptWrites());

export const signOut = () => callSession((session) => session.signOut());
