import { showToast } from '../../components';
import { changesPulled, selectAccount } from '../../store';
import { describeAccountChange, getOwnerName } from './familyRules';
import { setFormerOwnerName } from './formerFamily';

export function addFamilyListeners(startListening) {
  startListening({
    actionCreator: changesPulled,
    effect(_action, { dispatch, getOriginalState, getState }) {
      const previous = selectAccount(getOriginalState());
      const current = selectAccount(getState());
      if (previous?.role === 'member' && current.role === 'owner') {
        dispatch(setFormerOwnerName(getOwnerName(previous)));
        return;
      }
      const message = previous && describeAccountChange(previous, current);
      if (message) {
        showToast(message);
      }
    },
  });
}
