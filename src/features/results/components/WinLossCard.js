import { StyleSheet, View } from 'react-native';
import { SummaryCard, Text } from '../../../components';
import { spacing } from '../../../theme';
import { EVENT_LABELS } from '../../matches/matchLabels';
import { formatWinLoss } from '../../matches/winLoss';
import { getMainEvent, listRecentForm } from '../seasonResults';
import { RecentForm } from './RecentForm';

function WinLoss({ event, winLoss, align, ...figureProps }) {
  return (
    <View accessible>
      <Text variant="overline" align={align}>
        {EVENT_LABELS[event]}
      </Text>
      <Text align={align} isTabular {...figureProps}>
        {winLoss}
      </Text>
    </View>
  );
}

export function WinLossCard({ matches }) {
  const event = getMainEvent(matches);
  const doubles = event === 'singles' && formatWinLoss(matches, 'doubles');
  const form = listRecentForm(matches, event);
  return (
    <SummaryCard>
      <View style={styles.figures}>
        <WinLoss
          event={event}
          winLoss={formatWinLoss(matches, event) ?? '0–0'}
          variant="display"
          color="accentText"
        />
        {doubles ? (
          <WinLoss event="doubles" winLoss={doubles} variant="title" align="right" />
        ) : null}
      </View>
      {form.length > 0 ? <RecentForm form={form} event={event} /> : null}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
