import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, ScreenHeader, ScrollScreen } from '../../../components';
import { selectCollection, setActivePlayerId } from '../../../store';
import { formatCount } from '../../../utils/formatCount';
import { findImportedSeason } from '../importRules';

const OUTCOMES = {
  tournaments: {
    message: 'Each has its checklist, and we’ll remind you of the deadlines still ahead.',
    tab: 'Tournaments',
    tabLabel: 'See tournaments',
    nextLabel: 'Import expenses next',
  },
  expenses: {
    message: 'Your season totals are up to date.',
    tab: 'Season',
    tabLabel: 'See the season',
    nextLabel: 'Import more',
  },
};

export function DoneStep({ flow }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const tournaments = useSelector((state) => selectCollection(state, 'tournaments'));
  const { message, tab, tabLabel, nextLabel } = OUTCOMES[flow.collection];
  const skippedRowCount = flow.preview.rows.filter((row) => row.status === 'invalid').length;
  const skippedRowText = `We left out ${formatCount(skippedRowCount, 'rows')} with a problem.`;

  function openTab() {
    const { playerId, season } = findImportedSeason(flow, tournaments);
    dispatch(setActivePlayerId(playerId));
    navigation.popTo('Tabs', { screen: tab, params: tab === 'Season' ? { season } : undefined });
  }

  return (
    <ScrollScreen header={<ScreenHeader leading="close" />}>
      <EmptyState
        icon="check-bold"
        tone="success"
        title={`${formatCount(flow.savedRecords.length, flow.collection)} imported`}
        message={skippedRowCount > 0 ? `${message} ${skippedRowText}` : message}
      >
        <Button label={tabLabel} onPress={openTab} />
        <Button label={nextLabel} variant="secondary" onPress={() => flow.restart('expenses')} />
      </EmptyState>
    </ScrollScreen>
  );
}
