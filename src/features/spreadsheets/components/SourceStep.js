import { useSelector } from 'react-redux';
import {
  Button,
  ListRow,
  PillField,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Stack,
  Text,
} from '../../../components';
import { selectPlayers } from '../../../store';
import { COLLECTION_OPTIONS } from '../labels';
import { StepFooter } from './StepFooter';

const COLUMN_HINTS = {
  tournaments: {
    title: 'One tournament per row',
    subtitle: 'A name and a date are enough. Deadlines, city, division and notes come along too.',
  },
  expenses: {
    title: 'One expense per row',
    subtitle: 'A date and an amount are enough. Import tournaments first, so we can match them.',
  },
};

export function SourceStep({ flow }) {
  const players = useSelector(selectPlayers);
  const footer = (
    <>
      <StepFooter
        request={flow}
        label="Choose a file"
        icon="file-table-outline"
        onPress={flow.pickFile}
      />
      <Button
        label="Paste rows"
        icon="content-paste"
        variant="secondary"
        isDisabled={flow.isOffline || flow.isRunning}
        onPress={() => flow.goToStep('paste')}
      />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Import" />} footer={footer}>
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          Bring your season in
        </Text>
        <Text color="textMuted">You’ll see every row before anything is saved.</Text>
      </Stack>
      <PillField
        label="What’s in the sheet?"
        options={COLLECTION_OPTIONS}
        value={flow.collection}
        onChange={(collection) => flow.changeTarget({ collection })}
      />
      <PillField
        label="Whose season is it?"
        hint={players.length > 1 ? 'A row that names a player goes to that player.' : undefined}
        options={players.map(({ id, name }) => ({ value: id, label: name }))}
        value={flow.playerId}
        onChange={(playerId) => flow.changeTarget({ playerId })}
      />
      <RowGroup>
        <ListRow icon="table-row" {...COLUMN_HINTS[flow.collection]} />
        <ListRow
          icon="file-check-outline"
          title="CSV or Excel (.xlsx)"
          subtitle="Up to 2 MB and 5,000 rows. No need to tidy it up."
        />
      </RowGroup>
    </ScrollScreen>
  );
}
