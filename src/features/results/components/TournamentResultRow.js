import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge, ListRow } from '../../../components';
import { spacing } from '../../../theme';
import { useToday } from '../../../utils/clock';
import { FinishBadge } from '../../matches/components/FinishBadge';
import { formatTournamentDay } from '../../tournaments/phase';
import { formatResultDetails, listFinishes } from '../seasonResults';

/** @param {{result: import('../../matches/tournamentResults').TournamentResult}} props */
export function TournamentResultRow({ result }) {
  const navigation = useNavigation();
  const today = useToday();
  const { tournament } = result;
  const finishes = listFinishes(result, today);
  const dayLabel = finishes.length === 0 && formatTournamentDay(tournament, today);
  return (
    <ListRow
      title={tournament.name}
      subtitle={formatResultDetails(result)}
      textsStyle={styles.texts}
      trailing={
        <View style={styles.badges}>
          {finishes.map((finish) => (
            <FinishBadge key={finish.event} {...finish} />
          ))}
          {dayLabel ? <Badge icon="tennis" tone="accent" label={dayLabel} /> : null}
        </View>
      }
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: tournament.id })}
    />
  );
}

const styles = StyleSheet.create({
  texts: { flexBasis: 170 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});
