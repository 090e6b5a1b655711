import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

export function ReminderBell() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label="Reminders"
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
