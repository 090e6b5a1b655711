import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  ScreenHeader,
  ScrollScreen,
  ViewOnlyScreen,
} from '../../../components';
import { selectAccess, selectPlayers } from '../../../store';

/** Renders `children` for a user with full access whose family has a player. */
export function FullAccessGate({ title, children }) {
  const navigation = useNavigation();
  const isViewOnly = useSelector(selectAccess) === 'calendar';
  const hasPlayers = useSelector(selectPlayers).length > 0;
  const header = <ScreenHeader title={title} />;

  if (isViewOnly) {
    return <ViewOnlyScreen header={header} subject="spreadsheet import and export" />;
  }
  if (hasPlayers) {
    return children;
  }
  return (
    <ScrollScreen header={header}>
      <EmptyState title="Add a player first" message="Every season belongs to a player.">
        <Button label="Add player" onPress={() => navigation.popToTop()} />
      </EmptyState>
    </ScrollScreen>
  );
}
