import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLevel } from '../../../../server/src/domain/circuits.js';
import { Badge, BadgeRow, WaitingToSync } from '../../../components';
import { spacing } from '../../../theme';
import { ChaperoneSheet } from '../../tournaments/components/ChaperoneSheet';
import { OverlapBadge } from '../../tournaments/components/OverlapBadge';
import { PlayerLabel } from '../../tournaments/components/PlayerLabel';
import { StatusBadge } from '../../tournaments/components/StatusBadge';
import { isActive } from '../../tournaments/deadlines';
import { BadgeButton } from '../../travel/components/BadgeButton';

function ChaperoneChip({ tournament, hasFullAccess }) {
  const [isOpen, setIsOpen] = useState(false);
  const { chaperoneName } = tournament;
  const label = chaperoneName ? `With ${chaperoneName}` : 'Who’s going?';
  if (!hasFullAccess || !isActive(tournament)) {
    return chaperoneName ? <Badge icon="account-outline" label={label} /> : null;
  }
  return (
    <>
      <View style={styles.button}>
        <BadgeButton
          icon={chaperoneName ? 'account-outline' : 'account-plus-outline'}
          tone={chaperoneName ? 'neutral' : 'accent'}
          label={label}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen ? (
        <ChaperoneSheet tournaments={[tournament]} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}

export function TournamentChips({ tournament, hasFullAccess }) {
  const level = formatLevel(tournament);
  return (
    <BadgeRow style={styles.chips}>
      <PlayerLabel playerId={tournament.playerId} />
      {hasFullAccess ? null : <StatusBadge tournament={tournament} />}
      {level ? <Badge label={level} /> : null}
      {tournament.division ? <Badge label={tournament.division} /> : null}
      <ChaperoneChip tournament={tournament} hasFullAccess={hasFullAccess} />
      <OverlapBadge tournament={tournament} />
      <WaitingToSync id={tournament.id} style={styles.syncBadge} />
    </BadgeRow>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'center', paddingVertical: spacing.sm },
  // The touch target reaches into the padding, so that wrapped rows are evenly spaced.
  button: { maxWidth: '100%', marginVertical: -spacing.sm },
  syncBadge: { alignSelf: 'center' },
});
