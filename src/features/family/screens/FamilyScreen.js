import { useSelector } from 'react-redux';
import { Button, OfflineNote, RowCard, ScreenHeader, ScrollScreen } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { selectAccount, selectIsOffline } from '../../../store';
import { AccessCard } from '../components/AccessCard';
import { FormerFamilyNotice } from '../components/FormerFamilyNotice';
import { JoinFamilyButton } from '../components/JoinFamilyButton';
import { LeaveFamilyButton } from '../components/LeaveFamilyButton';
import { MemberList } from '../components/MemberList';
import { ReceivedInvites } from '../components/ReceivedInvites';
import { SentInvites } from '../components/SentInvites';
import { getOwnerName } from '../familyRules';

export function FamilyScreen({ navigation }) {
  const account = useSelector(selectAccount);
  const isOffline = useSelector(selectIsOffline);
  const refreshControl = useRefreshControl();

  const ownerFooter = (
    <>
      <OfflineNote action="invite or remove people" />
      <Button
        label="Invite someone"
        icon="account-plus-outline"
        isDisabled={isOffline}
        onPress={() => navigation.navigate('InviteForm')}
      />
    </>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Family" />}
      footer={
        account.role === 'owner' ? (
          ownerFooter
        ) : (
          <LeaveFamilyButton ownerName={getOwnerName(account)} />
        )
      }
      refreshControl={refreshControl}
    >
      <FormerFamilyNotice />
      <ReceivedInvites />
      <AccessCard account={account} />
      <MemberList account={account} />
      {account.invites.length > 0 ? <SentInvites invites={account.invites} /> : null}
      <RowCard
        icon="calendar-sync-outline"
        title="Add to your phone’s calendar"
        subtitle="Stays up to date on its own"
        onPress={() => navigation.navigate('CalendarFeed')}
      />
      {account.members.length === 1 ? <JoinFamilyButton /> : null}
    </ScrollScreen>
  );
}
