import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, EmptyState, ScreenHeader, ScrollScreen, ViewOnlyState } from '../../../components';
import { selectAccess, selectPlayers } from '../../../store';

/** Renders `children` for a user with full access whose family has a player. */
export function FullAccessGate({ title, children }) {
  const navigation = useNavigation();
  const isViewOnly = useSelector(selectAccess) === 'calendar';
  const hasPlayers = useSelector(selectPlayers).length > 0;
  if (!isViewOnly && hasPlayers) {
    return children;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {isViewOnly ? (
        <ViewOnlyState
          subject="spreadsheet import and export"
          onOpenCalendar={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
        />
      ) : (
        <EmptyState title="Add a player first" message="Every season belongs to a player.">
          <Button label="Add player" onPress={() => navigation.popToTop()} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
