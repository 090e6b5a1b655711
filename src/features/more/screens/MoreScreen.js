import { useSelector } from 'react-redux';
import { ListRow, RowGroup, ScrollScreen, Section } from '../../../components';
import {
  selectAccount,
  selectActivePlayer,
  selectIsScheduleOnly,
  selectPlayers,
} from '../../../store';
import { CollegeRow } from '../../college/components/CollegeRow';
import { FamilyRow } from '../../family/components/FamilyRow';
import { PlayerHeader } from '../../players/components/PlayerHeader';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { summarizeSubscription } from '../../subscription/subscriptionText';

function PlayerSection({ onOpenMeals }) {
  const player = useSelector(selectActivePlayer);
  return player ? (
    <Section title={`For ${player.name}`}>
      <RowGroup>
        <ListRow
          icon="food-apple-outline"
          title="Meals"
          subtitle="Before, between and after matches"
          onPress={onOpenMeals}
        />
        <CollegeRow player={player} />
      </RowGroup>
    </Section>
  ) : null;
}

export function MoreScreen({ navigation }) {
  const players = useSelector(selectPlayers);
  const { family } = useSelector(selectAccount);
  const isScheduleOnly = useSelector(selectIsScheduleOnly);
  return (
    <ScrollScreen header={<PlayerHeader right={<ReminderBell />} />}>
      {isScheduleOnly ? null : <PlayerSection onOpenMeals={() => navigation.navigate('Meals')} />}
      <Section title="Your family">
        <RowGroup>
          <ListRow
            icon="tennis"
            title="Players"
            subtitle={players.map(({ name }) => name).join(', ')}
            onPress={() => navigation.navigate('Players')}
          />
          <FamilyRow />
        </RowGroup>
      </Section>
      <Section title="Account">
        <RowGroup>
          {isScheduleOnly ? null : (
            <ListRow
              icon="star-four-points-outline"
              title="Subscription"
              subtitle={summarizeSubscription(family)}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          <ListRow
            icon="cog-outline"
            title="Settings"
            subtitle="Reminders, theme and your account"
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
