import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { pullChanges, selectRecord } from '../../../store';

/** Opens the tournament of a pressed notification, or Reminders when it has none. */
export function useNotificationPress() {
  const navigation = useNavigation();
  const store = useStore();
  const { notifications } = useServices();

  useEffect(() => {
    const hasTournament = (id) => Boolean(selectRecord(store.getState(), 'tournaments', id));

    return notifications.onPress(async ({ tournamentId }) => {
      // A push can name a tournament that another member added since the last pull.
      if (tournamentId && !hasTournament(tournamentId)) {
        await store.dispatch(pullChanges());
      }
      if (hasTournament(tournamentId)) {
        navigation.navigate('TournamentDetail', { tournamentId });
      } else {
        navigation.navigate('Reminders');
      }
    });
  }, [navigation, notifications, store]);
}
