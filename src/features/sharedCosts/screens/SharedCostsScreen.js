import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  GroupedSectionList,
  LIST_WINDOW_SIZE,
  Screen,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { selectCollection } from '../../../store';
import { spacing } from '../../../theme';
import { formatMonth } from '../../../utils/months';
import { PayerLinkOffer } from '../../expenses/components/PayerLinkOffer';
import { selectTournamentsById } from '../../expenses/selectors';
import { BalanceCard } from '../components/BalanceCard';
import { LedgerRow } from '../components/LedgerRow';
import { StatementButton } from '../components/StatementButton';
import { selectLedgerMonths, selectViewpoint } from '../selectors';

const TITLE = 'Shared costs';

export function SharedCostsScreen({ navigation }) {
  const viewpoint = useSelector(selectViewpoint);
  const months = useSelector(selectLedgerMonths);
  const players = useSelector((state) => selectCollection(state, 'players'));
  const tournaments = useSelector(selectTournamentsById);
  const refreshControl = useRefreshControl();

  if (!viewpoint) {
    return (
      <ScrollScreen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          icon="scale-balance"
          title="Two households, one season"
          message="Note who paid each expense and always know who owes what. The other payer doesn’t need the app."
        >
          <Button
            label="Set up shared costs"
            onPress={() => navigation.navigate('CostAgreementForm')}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const shareButton =
    months.length > 0 ? <StatementButton agreement={viewpoint.agreement} /> : null;
  return (
    <Screen header={<ScreenHeader title={TITLE} right={shareButton} />}>
      <GroupedSectionList
        sections={months.map(({ month, entries }) => ({ key: month, data: entries }))}
        windowSize={LIST_WINDOW_SIZE}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            <PayerLinkOffer style={styles.offer} />
            <BalanceCard viewpoint={viewpoint} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="receipt-text-outline"
            title="Nothing shared yet"
            message="Shared expenses show up here. To share an earlier one, open it and choose who paid."
          >
            <Button
              label="Add expense"
              icon="plus"
              onPress={() => navigation.navigate('ExpenseForm')}
            />
          </EmptyState>
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader title={formatMonth(section.key)} style={styles.sectionHeader} />
        )}
        renderRow={(entry) => (
          <LedgerRow
            entry={entry}
            viewpoint={viewpoint}
            players={players}
            tournaments={tournaments}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { marginBottom: spacing.md },
  sectionHeader: { marginTop: spacing.sm },
});
