import { showToast } from '../../components';
import { changesPulled, selectAccount } from '../../store';
import { describeAccountChange } from './familyRules';

export function addFamilyListeners(startListening) {
  startListening({
    actionCreator: changesPulled,
    effect(_action, { getOriginalState, getState }) {
      const previous = selectAccount(getOriginalState());
      const message = previous && describeAccountChange(previous, selectAccount(getState()));
      if (message) {
        showToast(message);
      }
    },
  });
}
