import { useNavigation } from '@react-navigation/native';
import { SummaryCard, Text } from '../../../components';
import { useNow } from '../../../utils/clock';
import { getCountdown } from '../../../utils/countdown';
import { formatInstant } from '../../../utils/dates';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { formatOrganizerTime, getDeadlineLabel } from '../../tournaments/deadlines';

export function NextDeadlineCard({ deadline }) {
  const navigation = useNavigation();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { kind, closesAt, tournament } = deadline;
  const countdown = getCountdown(closesAt, now);
  const organizerTime = formatOrganizerTime(closesAt, tournament.timezone, timeFormat);
  return (
    <SummaryCard
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: tournament.id })}
    >
      <Text variant="overline">Next deadline</Text>
      <Text variant="display" color={countdown.isUrgent ? 'danger' : 'accentText'} isTabular>
        {countdown.text}
      </Text>
      <Text variant="bodyStrong">
        {getDeadlineLabel(kind)} · {tournament.name}
      </Text>
      <Text variant="secondary">
        {formatInstant(closesAt, timeFormat)}
        {organizerTime ? ` (${organizerTime})` : null}
      </Text>
    </SummaryCard>
  );
}
