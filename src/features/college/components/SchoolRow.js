import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow, WaitingToSync } from '../../../components';
import { joinDetails } from '../../../utils/joinDetails';
import { CONTACT_METHODS, formatContact } from '../contactRules';

export const SchoolRow = memo(function SchoolRow({ school: { key, name, contacts } }) {
  const navigation = useNavigation();
  const [latest] = contacts;
  return (
    <ListRow
      icon={CONTACT_METHODS[latest.method].icon}
      title={name}
      subtitle={joinDetails([
        formatContact(latest),
        contacts.length > 1 && `${contacts.length} contacts`,
      ])}
      onPress={() => navigation.navigate('School', { schoolKey: key })}
    >
      <WaitingToSync id={latest.id} />
    </ListRow>
  );
});
