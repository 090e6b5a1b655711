import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PillField, ScreenHeader, ScrollScreen, Text } from '../../../components';
import { useServerCall } from '../../../hooks/useServerCall';
import { selectActivePlayerId, selectPlayers } from '../../../store';
import { useToday } from '../../../utils/clock';
import { getDateParts } from '../../../utils/dates';
import { FullAccessGate } from '../components/FullAccessGate';
import { RecordSummary } from '../components/RecordSummary';
import { StepFooter } from '../components/StepFooter';
import { COLLECTION_OPTIONS } from '../labels';
import { shareExport } from '../requests';
import { selectRecordsBySeason } from '../selectors';

const MESSAGES = { nothing_to_export: 'There’s nothing in that season to export.' };

function ExportForm() {
  const dispatch = useDispatch();
  const players = useSelector(selectPlayers);
  const currentSeason = getDateParts(useToday()).year;
  const [collection, setCollection] = useState('expenses');
  const [playerId, setPlayerId] = useState(useSelector(selectActivePlayerId));
  const [season, setSeason] = useState(currentSeason);
  const recordsBySeason = useSelector((state) =>
    selectRecordsBySeason(state, collection, playerId),
  );
  const records = recordsBySeason.get(season) ?? [];
  const seasons = [...new Set([...recordsBySeason.keys(), currentSeason, season])];
  const player = players.find(({ id }) => id === playerId);
  const request = useServerCall(() => dispatch(shareExport({ collection, season, player })), {
    messages: MESSAGES,
  });

  const footer = (
    <StepFooter
      request={request}
      label="Share CSV file"
      icon="export-variant"
      isDisabled={records.length === 0}
      onPress={() => request.startCall()}
    />
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Export" />} footer={footer}>
      <RecordSummary
        label={`${player?.name ?? 'All players'} · ${season}`}
        collection={collection}
        records={records}
      />
      <PillField
        label="What to export"
        options={COLLECTION_OPTIONS}
        value={collection}
        onChange={setCollection}
      />
      {players.length > 1 ? (
        <PillField
          label="Player"
          options={[
            ...players.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: 'All players' },
          ]}
          value={playerId}
          onChange={setPlayerId}
        />
      ) : null}
      <PillField
        label="Season"
        options={seasons.sort().map((value) => ({ value, label: String(value) }))}
        value={season}
        onChange={setSeason}
      />
      <Text variant="secondary">
        {records.length > 0
          ? 'The file opens in Excel, Numbers and Google Sheets, and you can import it again.'
          : `There are no ${collection} in ${season} yet. Choose another season, or add some first.`}
      </Text>
    </ScrollScreen>
  );
}

export function ExportScreen() {
  return (
    <FullAccessGate title="Export">
      <ExportForm />
    </FullAccessGate>
  );
}
