import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AddButton,
  Banner,
  EmptyState,
  GroupedList,
  LIST_WINDOW_SIZE,
  PillGroup,
  Screen,
  ScreenHeader,
  useAddButtonSlide,
  useViewOnlyMessage,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { selectAccess, selectActivePlayerId } from '../../../store';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { PermissionBanner } from '../components/PermissionBanner';
import { ReminderRow } from '../components/ReminderRow';
import { countSentRows, listScheduledRows, listSentRows } from '../reminderRows';
import { selectReminderRecords } from '../selectors';

const ROWS_PER_SCREEN = 7;

const EMPTY_TEXT = {
  scheduled: {
    title: 'No reminders coming up',
    message: 'Give a tournament a deadline and your family hears about it 3 days before.',
  },
  sent: { title: 'Nothing sent yet', message: 'Reminders move here once they have gone out.' },
};

export function RemindersScreen({ navigation }) {
  const [filter, setFilter] = useState('scheduled');
  const records = useSelector(selectReminderRecords);
  const isViewOnly = useSelector(selectAccess) !== 'full';
  const hasPlayer = useSelector(selectActivePlayerId) !== null;
  const hasAddButton = hasPlayer && !isViewOnly;
  const now = useNow();
  const refreshControl = useRefreshControl();
  const { slideOffset, scrollProps } = useAddButtonSlide();

  const scheduledRows = listScheduledRows(records, now);
  const rows = filter === 'scheduled' ? scheduledRows : listSentRows(records);
  const viewOnlyMessage = useViewOnlyMessage('the others');

  const listHeader = (
    <View style={styles.listHeader}>
      <PermissionBanner />
      {isViewOnly ? (
        <Banner
          tone="info"
          icon="eye-outline"
          title="View only"
          message={`You get deadline and match reminders. ${viewOnlyMessage}`}
        />
      ) : null}
      <PillGroup
        label="Show reminders"
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'scheduled', label: `Scheduled ${scheduledRows.length}` },
          { value: 'sent', label: `Sent ${countSentRows(records)}` },
        ]}
      />
    </View>
  );

  return (
    <Screen header={<ScreenHeader title="Reminders" leading="back" />}>
      <GroupedList
        data={rows}
        renderRow={({ key: _key, ...row }) => <ReminderRow {...row} />}
        hasAddButton={hasAddButton}
        initialNumToRender={ROWS_PER_SCREEN}
        windowSize={LIST_WINDOW_SIZE}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<EmptyState {...EMPTY_TEXT[filter]} />}
        refreshControl={refreshControl}
        {...scrollProps}
      />
      {hasAddButton ? (
        <AddButton
          label="Add reminder"
          slideOffset={slideOffset}
          onPress={() => navigation.navigate('ReminderForm')}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
});
