import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components';

export function JoinFamilyButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Have an invite code?"
      variant="text"
      isCompact
      onPress={() => navigation.navigate('JoinFamily')}
    />
  );
}
