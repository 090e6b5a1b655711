import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow, RowGroup, Section } from '../../../components';
import { selectAccess } from '../../../store';
import { formatMinutes } from '../../../utils/countdown';
import { formatClockTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectTournamentMatches } from '../../tournaments/matchSelectors';
import { getGap } from '../matchTimes';
import { ResultRow } from './ResultRow';
import { UnplayedMatchRow } from './UnplayedMatchRow';

function GapRow({ gap: { times, minuteCount }, tournament: { playerId }, canEdit }) {
  const navigation = useNavigation();
  const { is24Hour } = useTimeFormat();
  const timeRange = times.map((time) => formatClockTime(time, is24Hour)).join(' to ');
  const openMeals = () => navigation.navigate('Meals', { playerId, timing: 'between_matches' });
  return (
    <ListRow
      icon="food-apple-outline"
      tone="neutral"
      title={`${formatMinutes(minuteCount)} between starts`}
      subtitle={joinDetails([timeRange, canEdit && 'What to eat'])}
      onPress={canEdit ? openMeals : undefined}
    />
  );
}

/** The matches still to play, in order, and then the results, latest first. */
export function MatchesSection({ tournament }) {
  const navigation = useNavigation();
  const canEdit = useSelector(selectAccess) === 'full';
  const matches = useSelector((state) => selectTournamentMatches(state, tournament.id));
  const results = matches.filter(({ result }) => result).reverse();
  const unplayedMatches = matches.filter(({ result }) => !result);
  const openForm = () => navigation.navigate('MatchForm', { tournamentId: tournament.id });
  const addAction = { label: 'Add', 'aria-label': 'Add match', onPress: openForm };
  const rowProps = { tournament, canEdit };

  const unplayedRows = unplayedMatches.flatMap((match, index) => {
    const gap = getGap(match, matches);
    const row = (
      <UnplayedMatchRow key={match.id} match={match} isNext={index === 0} {...rowProps} />
    );
    const gapRow = gap && <GapRow key={`${match.id} gap`} gap={gap} {...rowProps} />;
    // The match before the only unplayed one is a result, and results are listed below.
    return unplayedMatches.length === 1 ? [row, gapRow] : [gapRow, row];
  });

  return (
    <Section title="Matches" action={canEdit ? addAction : undefined}>
      <RowGroup>
        {unplayedRows}
        {results.map((match) => (
          <ResultRow key={match.id} match={match} {...rowProps} />
        ))}
        {matches.length === 0 ? (
          <ListRow
            icon="tennis-ball"
            tone="neutral"
            title="No matches yet"
            subtitle={canEdit ? 'Add the first one when the draw is out' : null}
            onPress={canEdit ? openForm : undefined}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
