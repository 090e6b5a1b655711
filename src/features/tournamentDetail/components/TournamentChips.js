import { StyleSheet } from 'react-native';
import { formatLevel } from '../../../../server/src/domain/circuits.js';
import { Badge, BadgeRow, WaitingToSync } from '../../../components';
import { spacing } from '../../../theme';
import { OverlapBadge } from '../../tournaments/components/OverlapBadge';
import { PlayerLabel } from '../../tournaments/components/PlayerLabel';
import { StatusBadge } from '../../tournaments/components/StatusBadge';

export function TournamentChips({ tournament, hasFullAccess }) {
  const level = formatLevel(tournament);
  return (
    <BadgeRow style={[styles.chips, styles.withoutButton]}>
      <PlayerLabel playerId={tournament.playerId} />
      {hasFullAccess ? null : <StatusBadge tournament={tournament} />}
      {level ? <Badge label={level} /> : null}
      {tournament.division ? <Badge label={tournament.division} /> : null}
      {tournament.chaperoneName ? (
        <Badge icon="account-outline" label={`With ${tournament.chaperoneName}`} />
      ) : null}
      <OverlapBadge tournament={tournament} />
      <WaitingToSync id={tournament.id} style={styles.syncBadge} />
    </BadgeRow>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', rowGap: 2 },
  withoutButton: { marginVertical: spacing.xs },
  syncBadge: { alignSelf: 'center' },
});
