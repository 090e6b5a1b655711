import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow, Text, WaitingToSync } from '../../../components';
import { CONTACT_METHODS, formatContact } from '../contactRules';

const MAX_NOTE_LINES = 4;

export const ContactRow = memo(function ContactRow({ contact }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CONTACT_METHODS[contact.method].icon}
      title={formatContact(contact)}
      subtitle={contact.coachName}
      onPress={() => navigation.navigate('CoachContactForm', { contactId: contact.id })}
    >
      {contact.notes ? (
        <Text variant="secondary" color="text" numberOfLines={MAX_NOTE_LINES}>
          {contact.notes}
        </Text>
      ) : null}
      <WaitingToSync id={contact.id} />
    </ListRow>
  );
});
