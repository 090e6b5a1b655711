import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, ScreenHeader, ScrollScreen, ViewOnlyState } from '../../../components';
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
  const navigation = useNavigation();
  const player = useSelector(selectActivePlayer);
  const isViewOnly = useSelector(selectAccess) !== 'full';
  const isLocked = useIsCollegeLocked(player);
  if (!isViewOnly && !isLocked) {
    return player ? children : null;
  }
  return (
    <ScrollScreen header={<ScreenHeader title="College path" />}>
      {isViewOnly ? (
        <ViewOnlyState
          subject="the college path"
          onOpenCalendar={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
        />
      ) : (
        <LockedState player={player} />
      )}
    </ScrollScreen>
  );
}
