import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Banner,
  EmptyState,
  Screen,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  useListContentStyle,
  ViewOnlyState,
} from '../../../components';
import { useRefresh } from '../../../hooks/useRefresh';
import { selectAccess, selectActivePlayer } from '../../../store';
import { spacing } from '../../../theme';
import { AllergySummary } from '../components/AllergySummary';
import { MealCard } from '../components/MealCard';
import { SuggestFooter } from '../components/SuggestFooter';
import { useMealRequest } from '../hooks/useMealRequest';
import { selectCheckedMeals, selectPlayerMeals } from '../selectors';

const HEADER = <ScreenHeader title="Match-day meals" />;

const renderMeal = ({ item }) => <MealCard meal={item} />;

function NoMeals({ player, hasHiddenMeals }) {
  return hasHiddenMeals ? (
    <EmptyState
      icon="shield-search"
      title="Saved meals are hidden"
      message={`The safe ones come back once they’re checked against ${player.name}’s new allergies.`}
    />
  ) : (
    <EmptyState
      title="No meals yet"
      message={`Get ideas for before, between and after ${player.name}’s matches.`}
    />
  );
}

function PlayerMeals({ player }) {
  const meals = useSelector(selectCheckedMeals);
  const savedMealCount = useSelector(selectPlayerMeals).length;
  const request = useMealRequest(player);
  const { isRefreshing, refresh } = useRefresh();
  const contentStyle = useListContentStyle();
  const listRef = useRef(null);

  function suggestMeals() {
    // New meals, and any unresolved allergy that blocks them, appear at the top.
    listRef.current.scrollToOffset({ offset: 0 });
    request.suggestMeals();
  }

  return (
    <Screen header={HEADER} footer={<SuggestFooter request={request} onSuggest={suggestMeals} />}>
      <FlatList
        ref={listRef}
        data={meals}
        renderItem={renderMeal}
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={refresh}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <AllergySummary player={player} unresolvedAllergies={request.unresolvedAllergies} />
            <Banner tone="warning" message="Always check labels. Brands and kitchens differ." />
            {request.isRunning ? <Skeleton rowCount={2} /> : null}
          </View>
        }
        ListEmptyComponent={
          request.isRunning ? null : <NoMeals player={player} hasHiddenMeals={savedMealCount > 0} />
        }
      />
      {request.consentSheet}
    </Screen>
  );
}

export function MealsScreen({ navigation }) {
  const player = useSelector(selectActivePlayer);
  const access = useSelector(selectAccess);
  if (access !== 'full') {
    return (
      <ScrollScreen header={HEADER}>
        <ViewOnlyState
          subject="match-day meals"
          onOpenCalendar={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
        />
      </ScrollScreen>
    );
  }
  // The key discards one player's request state when another becomes active.
  return player ? <PlayerMeals key={player.id} player={player} /> : null;
}

const styles = StyleSheet.create({ listHeader: { gap: spacing.md } });
