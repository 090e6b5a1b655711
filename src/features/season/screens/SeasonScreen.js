import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PillGroup, Screen, ViewOnlyScreen } from '../../../components';
import { selectAccess, selectActivePlayer } from '../../../store';
import { layout, spacing } from '../../../theme';
import { useToday } from '../../../utils/clock';
import { getDateParts } from '../../../utils/dates';
import { AddExpenseButton } from '../../expenses/components/AddExpenseButton';
import { PlayerHeader } from '../../players/components/PlayerHeader';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { SeasonResults } from '../../results/components/SeasonResults';
import { ShareResultsButton } from '../../results/components/ShareResultsButton';
import { SeasonOverview } from '../components/SeasonOverview';
import { SeasonPicker } from '../components/SeasonPicker';

const HEADER = <PlayerHeader right={<ReminderBell />} />;

// `Content` and `Action`, the button at the end of the toolbar, both take `player` and `season`.
const VIEWS = [
  { value: 'costs', label: 'Costs', Content: SeasonOverview, Action: AddExpenseButton },
  { value: 'results', label: 'Results', Content: SeasonResults, Action: ShareResultsButton },
];

export function SeasonScreen({ navigation, route }) {
  const isViewOnly = useSelector(selectAccess) === 'calendar';
  const player = useSelector(selectActivePlayer);
  const currentSeason = getDateParts(useToday()).year;
  const season = route.params?.season ?? currentSeason;
  const [viewValue, setViewValue] = useState(VIEWS[0].value);
  const { Content, Action } = VIEWS.find(({ value }) => value === viewValue);

  if (isViewOnly) {
    return <ViewOnlyScreen header={HEADER} subject="season costs" />;
  }

  if (!player) {
    return <Screen header={HEADER} />;
  }

  return (
    <Screen header={HEADER}>
      <View style={styles.toolbar}>
        <PillGroup label="View" options={VIEWS} value={viewValue} onChange={setViewValue} />
        <View style={styles.controls}>
          <SeasonPicker
            season={season}
            currentSeason={currentSeason}
            onChange={(year) => navigation.setParams({ season: year })}
          />
          <Action player={player} season={season} />
        </View>
      </View>
      <Content key={player.id} player={player} season={season} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...layout.wrapRow, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  controls: { ...layout.row, gap: spacing.sm, marginLeft: 'auto' },
});
