import { selectUserValue, setUserValue } from '../../store';

const PERMISSION_NAME = 'notificationPermission';

/** The permission as it was last read; undefined before that. */
export const selectPermission = (state) => selectUserValue(state, PERMISSION_NAME);

const storePermission = (permission) => (dispatch, getState) => {
  if (permission !== selectPermission(getState())) {
    dispatch(setUserValue(PERMISSION_NAME, permission));
  }
};

export const readPermission =
  () =>
  async (dispatch, _getState, { services }) =>
    dispatch(storePermission(await services.push.getPermission()));

export const requestPermission =
  () =>
  async (dispatch, _getState, { services }) =>
    dispatch(storePermission(await services.push.requestPermission()));
