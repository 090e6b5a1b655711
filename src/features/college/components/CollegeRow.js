import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components';
import { LOCKED_TEXT } from '../ageGate';
import { useIsCollegeLocked } from '../hooks/useIsCollegeLocked';

export function CollegeRow({ player }) {
  const navigation = useNavigation();
  const isLocked = useIsCollegeLocked(player);
  return (
    <ListRow
      icon={isLocked ? 'lock-outline' : 'school-outline'}
      tone={isLocked ? 'neutral' : 'accent'}
      title="College"
      subtitle={isLocked ? LOCKED_TEXT : 'Steps, ratings and coach contacts'}
      onPress={() => navigation.navigate('College')}
    />
  );
}
