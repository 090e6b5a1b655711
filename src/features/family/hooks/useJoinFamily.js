import { useDispatch, useSelector } from 'react-redux';
import { useServerCall } from '../../../hooks/useServerCall';
import { selectAccount } from '../../../store';
import { buildJoinMessages } from '../messages';
import { acceptInvite } from '../requests';

/** After a success the navigator restarts in the new family, so the caller does not navigate. */
export function useJoinFamily() {
  const dispatch = useDispatch();
  const { user } = useSelector(selectAccount);
  return useServerCall((code) => dispatch(acceptInvite(code)), {
    messages: buildJoinMessages(user.email),
  });
}
