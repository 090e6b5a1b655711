import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, ScreenHeader, ScrollScreen } from '../../../components';

/** Replaces a screen whose tournament was deleted, on this phone or another. */
export function MissingTournament() {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        icon="calendar-remove-outline"
        tone="neutral"
        title="This tournament was deleted"
        message="It’s no longer part of your family’s season."
      >
        <Button label="Go back" onPress={() => navigation.popToTop()} />
      </EmptyState>
    </ScrollScreen>
  );
}
