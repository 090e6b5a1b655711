import { useSelector } from 'react-redux';
import { Screen, ScrollScreen, ViewOnlyState } from '../../../components';
import { selectAccess, selectActivePlayer } from '../../../store';
import { useToday } from '../../../utils/clock';
import { getDateParts } from '../../../utils/dates';
import { PlayerHeader } from '../../players/components/PlayerHeader';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { SeasonOverview } from '../components/SeasonOverview';
import { SeasonPicker } from '../components/SeasonPicker';

export function SeasonScreen({ navigation, route }) {
  const isViewOnly = useSelector(selectAccess) === 'calendar';
  const player = useSelector(selectActivePlayer);
  const currentSeason = getDateParts(useToday()).year;
  const season = route.params?.season ?? currentSeason;

  if (isViewOnly) {
    return (
      <ScrollScreen header={<PlayerHeader right={<ReminderBell />} />}>
        <ViewOnlyState
          subject="season costs"
          onOpenCalendar={() => navigation.navigate('Calendar')}
        />
      </ScrollScreen>
    );
  }

  const headerControls = (
    <>
      <SeasonPicker
        season={season}
        currentSeason={currentSeason}
        onChange={(year) => navigation.setParams({ season: year })}
      />
      <ReminderBell />
    </>
  );
  return (
    <Screen header={<PlayerHeader right={headerControls} />}>
      {player ? (
        <SeasonOverview key={`${player.id} ${season}`} player={player} season={season} />
      ) : null}
    </Screen>
  );
}
