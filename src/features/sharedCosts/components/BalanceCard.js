import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, SummaryCard, Text, Touchable, WaitingToSync } from '../../../components';
import { sizes, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { HeadlineAmount } from '../../expenses/components/HeadlineAmount';
import { selectFamilyCurrency } from '../../expenses/selectors';
import { describeBalances, describeDebt, describePercentages, formatDebt } from '../ledgerText';
import { selectBalances } from '../selectors';

export function BalanceCard({ viewpoint }) {
  const navigation = useNavigation();
  const balances = useSelector(selectBalances);
  const familyCurrency = useSelector(selectFamilyCurrency);
  const [balance, ...otherBalances] = balances;
  const { id, isEnabled } = viewpoint.agreement;
  const terms = isEnabled ? describePercentages(viewpoint) : 'Off for new expenses';

  return (
    <SummaryCard>
      <View accessible role="heading" aria-label={describeBalances(viewpoint, balances)}>
        <Text variant="overline">{balance ? describeDebt(viewpoint, balance) : 'Settled up'}</Text>
        <HeadlineAmount
          text={balance ? formatDebt(balance) : formatMoney(0, familyCurrency)}
          color={balance ? 'accentText' : 'text'}
        />
        {otherBalances.map((otherBalance) => (
          <Text key={otherBalance.currency} variant="heading">
            {describeBalances(viewpoint, [otherBalance])}
          </Text>
        ))}
      </View>
      <Touchable onPress={() => navigation.navigate('CostAgreementForm')} style={styles.terms}>
        <Text variant="secondary">
          {`${terms} · `}
          <Text variant="label">Change</Text>
        </Text>
      </Touchable>
      <WaitingToSync id={id} style={styles.badge} />
      <Button
        label="Record a repayment"
        variant={balance ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('RepaymentForm')}
      />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  terms: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    paddingVertical: spacing.md,
  },
  badge: { marginBottom: spacing.md },
});
