import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { parseInviteCode } from '../../../../server/src/domain/invites.js';
import { useServices } from '../../../services/ServicesContext';
import { selectAccount, selectUserValue, setUserValue } from '../../../store';
import { listOpenInvites } from '../familyRules';

const OFFERED_INVITE_KEY = 'offeredInviteId';

const listInvites = (state) => listOpenInvites(selectAccount(state), Date.now());

/**
 * A user without players is offered an invite at every launch and as soon as it arrives, because a
 * first player would prevent accepting it. Anyone else is offered it once, at launch.
 */
function useInviteOffer(isOnboarding) {
  const navigation = useNavigation();
  const store = useStore();
  const latestInviteId = useSelector((state) =>
    isOnboarding ? selectAccount(state)?.receivedInvites[0]?.id : undefined,
  );

  useEffect(() => {
    const state = store.getState();
    const [invite] = listInvites(state);
    if (invite && (isOnboarding || selectUserValue(state, OFFERED_INVITE_KEY) !== invite.id)) {
      store.dispatch(setUserValue(OFFERED_INVITE_KEY, invite.id));
      navigation.navigate('InviteOffer', { invite });
    }
  }, [isOnboarding, latestInviteId, navigation, store]);
}

function useInviteLinks() {
  const navigation = useNavigation();
  const store = useStore();
  const { links } = useServices();

  useEffect(
    () =>
      links.onUrl((url) => {
        const code = parseInviteCode(url);
        const invite = listInvites(store.getState()).find((received) => received.code === code);
        if (invite) {
          navigation.navigate('InviteOffer', { invite });
        } else if (url.includes('/invites/')) {
          navigation.navigate('JoinFamily', { code });
        }
      }),
    [links, navigation, store],
  );
}

export function useInviteNavigation(isOnboarding) {
  useInviteOffer(isOnboarding);
  useInviteLinks();
}
