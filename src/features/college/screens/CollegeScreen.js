import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  GroupedList,
  RowCard,
  Screen,
  ScreenHeader,
  SectionHeader,
  Stack,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { selectActivePlayer } from '../../../store';
import { spacing } from '../../../theme';
import { CoachProfileSheet } from '../components/CoachProfileSheet';
import { CollegeGate } from '../components/CollegeGate';
import { RatingsOverview } from '../components/RatingsOverview';
import { SchoolRow } from '../components/SchoolRow';
import { StepsOverview } from '../components/StepsOverview';
import { selectSchools } from '../selectors';

function CollegeOverview() {
  const navigation = useNavigation();
  const player = useSelector(selectActivePlayer);
  const schools = useSelector(selectSchools);
  const refreshControl = useRefreshControl();
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const openContactForm = () => navigation.navigate('CoachContactForm');
  return (
    <Screen header={<ScreenHeader title="College path" />}>
      <GroupedList
        data={schools}
        renderRow={(school) => <SchoolRow school={school} />}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <Stack gap="md">
            <RatingsOverview player={player} />
            <RowCard
              icon="share-variant-outline"
              title="Profile for a coach"
              subtitle="Ratings, results and schedule"
              onPress={() => setIsProfileOpen(true)}
            />
            <StepsOverview player={player} />
            <SectionHeader
              title="Coach contacts"
              action={{ label: 'Add', 'aria-label': 'Add contact', onPress: openContactForm }}
              style={styles.contactsHeader}
            />
          </Stack>
        }
        ListEmptyComponent={
          <RowCard
            icon="email-outline"
            tone="neutral"
            title="No contacts yet"
            subtitle="Log e-mails, calls, camps and visits."
            onPress={openContactForm}
          />
        }
      />
      {isProfileOpen ? (
        <CoachProfileSheet player={player} onClose={() => setIsProfileOpen(false)} />
      ) : null}
    </Screen>
  );
}

export function CollegeScreen() {
  return (
    <CollegeGate>
      <CollegeOverview />
    </CollegeGate>
  );
}

const styles = StyleSheet.create({ contactsHeader: { marginTop: -spacing.sm } });
