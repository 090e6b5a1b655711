import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  Text,
  useListContentStyle,
} from '../../../components';
import { selectRejectedWrites } from '../../../store';
import { RejectedWriteCard } from '../components/RejectedWriteCard';

const getKey = ({ write }) => write.key;
const renderItem = ({ item }) => <RejectedWriteCard rejected={item} />;

export function RejectedWritesScreen({ navigation }) {
  const rejectedWrites = useSelector(selectRejectedWrites);
  return (
    <Screen header={<ScreenHeader title="Changes not saved" />}>
      <FlatList
        data={rejectedWrites}
        keyExtractor={getKey}
        renderItem={renderItem}
        contentContainerStyle={useListContentStyle()}
        ListHeaderComponent={
          rejectedWrites.length > 0 ? (
            <Text color="textMuted">
              These stay on this phone until you fix or discard them. Your family can’t see them.
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title="Nothing to review"
            message="If a change can’t be saved, it waits for you here."
          >
            <Button label="Done" onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
