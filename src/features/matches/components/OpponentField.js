import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { ListRow, Pill, PillRow, RowGroup, Stack, Text, TextField } from '../../../components';
import { selectCollection } from '../../../store';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { formatResult } from '../matchLabels';
import { groupResultsByOpponent, listMeetings, suggestOpponents } from '../meetings';
import { selectPlayerMatches } from '../selectors';
import { ResultSquare } from './ResultSquare';

const MAX_MEETING_COUNT = 5;

function EarlierMeetings({ meetings }) {
  const tournaments = useSelector((state) => selectCollection(state, 'tournaments'));
  return (
    <>
      <Text variant="overline">
        Played {meetings.length === 1 ? 'once' : `${meetings.length} times`} before
      </Text>
      <RowGroup>
        {meetings.slice(0, MAX_MEETING_COUNT).map(({ id, tournamentId, date, result }) => (
          <ListRow
            key={id}
            leading={<ResultSquare isWin={result.isWin} />}
            title={formatResult(result)}
            subtitle={joinDetails([tournaments[tournamentId].name, formatDate(date)])}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** Offers the player's earlier opponents while `name` is being typed, then lists the meetings. */
function OpponentHistory({ name, onSelect, playerId, matchId }) {
  const matches = useSelector((state) => selectPlayerMatches(state, playerId));
  const resultsByOpponent = useMemo(
    () => groupResultsByOpponent(matches.filter(({ id }) => id !== matchId)),
    [matchId, matches],
  );
  const meetings = listMeetings(resultsByOpponent, name);
  if (meetings.length > 0) {
    return <EarlierMeetings meetings={meetings} />;
  }
  const suggestions = suggestOpponents(resultsByOpponent, name);
  return suggestions.length > 0 ? (
    <PillRow>
      {suggestions.map((suggestion) => (
        <Pill
          key={suggestion}
          icon="history"
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </PillRow>
  ) : null;
}

export function OpponentField({ label, ...historyProps }) {
  const { field } = useController({ name: 'opponentName' });
  return (
    <Stack gap="sm">
      <TextField
        name="opponentName"
        label={label}
        placeholder="As on the draw"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.Match.opponentName}
      />
      {field.value ? (
        <OpponentHistory name={field.value} onSelect={field.onChange} {...historyProps} />
      ) : null}
    </Stack>
  );
}
