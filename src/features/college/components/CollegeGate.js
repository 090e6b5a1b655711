import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  ScreenHeader,
  ScrollScreen,
  ViewOnlyScreen,
} from '../../../components';
import { selectAccess, selectActivePlayer } from '../../../store';
import { formatFullDate } from '../../../utils/dates';
import { getUnlockDate, LOCKED_TEXT } from '../ageGate';
import { useIsCollegeLocked } from '../hooks/useIsCollegeLocked';

function LockedState({ player }) {
  const navigation = useNavigation();
  const unlockDate = formatFullDate(getUnlockDate(player.birthDate));
  return (
    <EmptyState
      icon="lock-outline"
      title={LOCKED_TEXT}
      message={`${player.name}’s college steps, ratings and coach contacts open on ${unlockDate}.`}
    >
      <Button
        label="Check date of birth"
        variant="secondary"
        onPress={() => navigation.navigate('PlayerForm', { playerId: player.id })}
      />
    </EmptyState>
  );
}

/** Renders `children` for a user with full access whose active player is old enough. */
export function CollegeGate({ children }) {
  const player = useSelector(selectActivePlayer);
  const isViewOnly = useSelector(selectAccess) !== 'full';
  const isLocked = useIsCollegeLocked(player);
  const header = <ScreenHeader title="College path" />;

  if (isViewOnly) {
    return <ViewOnlyScreen header={header} subject="the college path" />;
  }
  if (isLocked) {
    return (
      <ScrollScreen header={header}>
        <LockedState player={player} />
      </ScrollScreen>
    );
  }
  return player ? children : null;
}
