import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../../components';

export function EmptySeason({ player, season }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      title={`No expenses in ${season}`}
      message={`Log what you spend and see what ${player.name}’s season really costs.`}
    >
      <Button
        label="Log the first one"
        icon="plus"
        onPress={() => navigation.navigate('ExpenseForm', { season })}
      />
      <Button
        label="Import a spreadsheet"
        variant="secondary"
        icon="tray-arrow-down"
        onPress={() => navigation.navigate('Import', { collection: 'expenses' })}
      />
      <Button
        label="Set a budget"
        variant="text"
        onPress={() => navigation.navigate('BudgetForm', { playerId: player.id, season })}
      />
    </EmptyState>
  );
}
