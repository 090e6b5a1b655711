import { StyleSheet, View } from 'react-native';
import { BadgeRow, Text, WaitingToSync } from '../../../components';
import { spacing } from '../../../theme';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { PlayerLabel } from '../../tournaments/components/PlayerLabel';
import { StatusBadge } from '../../tournaments/components/StatusBadge';
import { DirectionsButton } from '../../venue/components/DirectionsButton';
import { StatusButton } from './StatusButton';

export function TournamentHeading({ tournament, hasFullAccess }) {
  const { id, playerId, name, startDate, endDate, division, venueName, city } = tournament;
  return (
    <View style={styles.heading}>
      <PlayerLabel playerId={playerId} />
      <Text role="heading" variant="title">
        {name}
      </Text>
      <Text variant="secondary" color="textMuted">
        {joinDetails([formatDateRange(startDate, endDate), division, venueName || city])}
      </Text>
      {hasFullAccess ? (
        <WaitingToSync id={id} />
      ) : (
        <BadgeRow>
          <StatusBadge tournament={tournament} />
        </BadgeRow>
      )}
      <View style={styles.actions}>
        <DirectionsButton tournament={tournament} style={styles.action} />
        {hasFullAccess ? <StatusButton tournament={tournament} style={styles.action} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
