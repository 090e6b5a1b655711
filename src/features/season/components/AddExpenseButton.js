import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

export function AddExpenseButton({ season }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="plus"
      label="Add expense"
      variant="accent"
      onPress={() => navigation.navigate('ExpenseForm', { season })}
    />
  );
}
