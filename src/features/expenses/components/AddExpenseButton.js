import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

/** For a header row: a floating button would cover the amounts. */
export function AddExpenseButton({ season, tournamentId, category }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="plus"
      label="Add expense"
      variant="accent"
      onPress={() => navigation.navigate('ExpenseForm', { season, tournamentId, category })}
    />
  );
}
