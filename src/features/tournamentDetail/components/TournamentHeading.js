import { StyleSheet, View } from 'react-native';
import { Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';
import { DirectionsButton } from '../../venue/components/DirectionsButton';
import { StatusButton } from './StatusButton';
import { TournamentChips } from './TournamentChips';

export function TournamentHeading({ tournament, hasFullAccess }) {
  const { name, startDate, endDate, venueName, city } = tournament;
  return (
    <Stack gap="xs">
      <Text role="heading" variant="title">
        {name}
      </Text>
      <Text variant="secondary">
        {joinDetails([formatDateRange(startDate, endDate), venueName, city])}
      </Text>
      <TournamentChips tournament={tournament} hasFullAccess={hasFullAccess} />
      <View style={styles.actions}>
        <DirectionsButton tournament={tournament} style={styles.action} />
        {hasFullAccess ? <StatusButton tournament={tournament} style={styles.action} /> : null}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
