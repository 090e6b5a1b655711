import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AddButton,
  GroupedList,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
  useAddButtonSlide,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { CollegeGate } from '../components/CollegeGate';
import { ContactRow } from '../components/ContactRow';
import { selectSchools } from '../selectors';

export function SchoolScreen({ navigation, route }) {
  const school = useSelector(selectSchools).find(({ key }) => key === route.params.schoolKey);
  const refreshControl = useRefreshControl();
  const isFocused = useIsFocused();
  const { slideOffset, scrollProps } = useAddButtonSlide();

  // A school exists only through its contacts: deleting or renaming the last one removes it.
  useEffect(() => {
    if (isFocused && !school) {
      navigation.goBack();
    }
  }, [isFocused, school, navigation]);

  if (!school) {
    return <Screen header={<ScreenHeader />} />;
  }

  function openContactForm() {
    const { coachName } = school.contacts[0];
    navigation.navigate('CoachContactForm', { draft: { school: school.name, coachName } });
  }

  return (
    <CollegeGate>
      <Screen header={<ScreenHeader />}>
        <GroupedList
          data={school.contacts}
          renderRow={(contact) => <ContactRow contact={contact} />}
          refreshControl={refreshControl}
          hasAddButton
          {...scrollProps}
          ListHeaderComponent={
            <>
              <Text role="heading" variant="title">
                {school.name}
              </Text>
              <SectionHeader
                title="Coach contacts"
                detail={formatCount(school.contacts.length, 'contacts')}
                style={styles.contactsHeader}
              />
            </>
          }
        />
        <AddButton label="Add contact" slideOffset={slideOffset} onPress={openContactForm} />
      </Screen>
    </CollegeGate>
  );
}

const styles = StyleSheet.create({ contactsHeader: { marginTop: spacing.sm } });
