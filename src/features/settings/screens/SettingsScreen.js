import { useSelector } from 'react-redux';
import {
  Avatar,
  ListRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
} from '../../../components';
import { selectAccount, selectPlayers } from '../../../store';
import { FamilyRow } from '../../family/components/FamilyRow';
import { SpreadsheetRows } from '../../spreadsheets/components/SpreadsheetRows';
import { LegalLinks } from '../../subscription/components/LegalLinks';
import { AccountActions } from '../components/AccountActions';
import { DataCredit } from '../components/DataCredit';
import { FamilySettings } from '../components/FamilySettings';
import { PrivacySettings } from '../components/PrivacySettings';
import { ReminderSettings } from '../components/ReminderSettings';
import { ThemeSettings } from '../components/ThemeSettings';

export function SettingsScreen({ navigation }) {
  const account = useSelector(selectAccount);
  const hasPlayers = useSelector(selectPlayers).length > 0;
  const { user, family, members, access } = account;
  const memberIndex = members.findIndex(({ userId }) => userId === user.id);

  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <RowGroup>
        <ListRow
          aria-label={`Edit your name, ${user.displayName}`}
          leading={<Avatar name={user.displayName} colorIndex={memberIndex} size={48} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('DisplayName')}
        />
        {/* Without a player there is no More tab to reach Family from. */}
        {hasPlayers ? null : <FamilyRow />}
      </RowGroup>
      <ReminderSettings account={account} />
      <ThemeSettings />
      {access === 'full' ? (
        <>
          <FamilySettings family={family} />
          <Section title="Spreadsheets">
            <SpreadsheetRows />
          </Section>
        </>
      ) : null}
      {access === 'full' || user.hasAiConsent ? <PrivacySettings user={user} /> : null}
      <AccountActions account={account} />
      <LegalLinks />
      <DataCredit />
    </ScrollScreen>
  );
}
