import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
