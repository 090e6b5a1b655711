import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Banner,
  Button,
  PillGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  Stack,
  ViewOnlyScreen,
} from '../../../components';
import { selectAccess, selectActivePlayerId, selectRecord } from '../../../store';
import { AllergySummary } from '../components/AllergySummary';
import { MealList } from '../components/MealList';
import { NoMeals } from '../components/NoMeals';
import { SuggestFooter } from '../components/SuggestFooter';
import { useMealRequest } from '../hooks/useMealRequest';
import { groupMealsByTiming, TIMING_DISPLAYS } from '../mealRules';
import { selectCheckedMeals, selectPlayerMeals } from '../selectors';

const HEADER = <ScreenHeader title="Match-day meals" />;
const ALL_TIMINGS = 'all';
const TIMING_OPTIONS = [
  { value: ALL_TIMINGS, label: 'All' },
  ...Object.entries(TIMING_DISPLAYS).map(([value, { label }]) => ({ value, label })),
];

function PlayerMeals({ player, initialTiming = ALL_TIMINGS }) {
  const [timing, setTiming] = useState(initialTiming);
  const savedMeals = useSelector((state) => selectPlayerMeals(state, player.id));
  const checkedMeals = useSelector((state) => selectCheckedMeals(state, player.id));
  const request = useMealRequest(player);
  const listRef = useRef(null);

  const sections = groupMealsByTiming(checkedMeals).filter(({ key }) =>
    [ALL_TIMINGS, key].includes(timing),
  );

  function startRequest(suggestMeals) {
    // New meals come first, and an unresolved allergy that blocks them appears at the top.
    listRef.current.getScrollResponder()?.scrollTo({ y: 0 });
    suggestMeals();
  }

  const listHeader = (
    <Stack gap="md">
      <AllergySummary player={player} unresolvedAllergies={request.unresolvedAllergies} />
      <Banner tone="warning" message="Always check labels. Brands and kitchens differ." />
      {checkedMeals.length > 0 ? (
        <PillGroup label="Timing" options={TIMING_OPTIONS} value={timing} onChange={setTiming} />
      ) : null}
      {request.isRunning ? <Skeleton rowCount={2} /> : null}
    </Stack>
  );
  const aiButton = (
    <Button
      label="Use AI for more ideas"
      variant="text"
      isDisabled={request.isRunning || request.isOffline}
      onPress={() => startRequest(request.suggestMealsWithAi)}
    />
  );
  const emptyState = (
    <NoMeals
      player={player}
      timing={timing}
      hasHiddenMeals={checkedMeals.length < savedMeals.length}
    />
  );

  return (
    <Screen
      header={HEADER}
      footer={
        <SuggestFooter request={request} onSuggest={() => startRequest(request.suggestMeals)} />
      }
    >
      <MealList
        listRef={listRef}
        sections={sections}
        header={listHeader}
        footer={request.hasAiConsent ? null : aiButton}
        emptyState={request.isRunning ? null : emptyState}
      />
      {request.consentSheet}
    </Screen>
  );
}

export function MealsScreen({ route: { params = {} } }) {
  const playerId = useSelector((state) => params.playerId ?? selectActivePlayerId(state));
  const player = useSelector((state) => selectRecord(state, 'players', playerId));
  const access = useSelector(selectAccess);
  if (access !== 'full') {
    return <ViewOnlyScreen header={HEADER} subject="match-day meals" />;
  }
  // The key discards one player's request state when another becomes active.
  return player ? (
    <PlayerMeals key={player.id} player={player} initialTiming={params.timing} />
  ) : null;
}
