import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button, EmptyState, ScreenHeader, ScrollScreen } from '../../../components';
import { setActivePlayerId } from '../../../store';
import { formatCount } from '../../../utils/formatCount';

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
  const { message, tab, tabLabel, nextLabel } = OUTCOMES[flow.collection];
  const leftOutCount = flow.preview.rows.filter((row) => row.status === 'invalid').length;
  const leftOutText = `We left out ${formatCount(leftOutCount, 'rows')} with a problem.`;

  function openTab() {
    dispatch(setActivePlayerId(flow.playerId));
    navigation.popTo('Tabs', { screen: tab });
  }

  return (
    <ScrollScreen header={<ScreenHeader leading="close" />}>
      <EmptyState
        icon="check-bold"
        tone="success"
        title={`${formatCount(flow.savedCount, flow.collection)} imported`}
        message={leftOutCount > 0 ? `${message} ${leftOutText}` : message}
      >
        <Button label={tabLabel} onPress={openTab} />
        <Button label={nextLabel} variant="secondary" onPress={() => flow.restart('expenses')} />
      </EmptyState>
    </ScrollScreen>
  );
}
