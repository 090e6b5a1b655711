import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet, Avatar, Badge, ListRow, RowGroup, Section } from '../../../components';
import { useConfirmedCall } from '../../../hooks/useConfirmedCall';
import { getRoleBadge } from '../familyRules';
import { removeMember, updateMember } from '../requests';

const SCHEDULE_ONLY_ACTION = {
  label: 'Make schedule only',
  description: 'For a coach: no expenses, bookings or notes',
  icon: 'calendar-month-outline',
};
const FULL_ACCESS_ACTION = {
  label: 'Allow full access',
  description: 'While you subscribe',
  icon: 'pencil-outline',
};

export function MemberList({ account }) {
  const { members, family, user } = account;
  const [selectedMember, setSelectedMember] = useState(null);
  const { startCall, isRunning, isOffline } = useConfirmedCall();
  const canManage = account.role === 'owner' && !isOffline && !isRunning;

  function confirmRemoval({ userId, displayName }) {
    const dialog = {
      title: `Remove ${displayName}?`,
      message: 'They lose access and stop getting reminders. What they added stays.',
      confirmLabel: 'Remove',
    };
    startCall(dialog, removeMember(userId));
  }

  function confirmAccessChange({ userId, displayName, isScheduleOnly }) {
    const dialog = isScheduleOnly
      ? {
          title: `Share everything with ${displayName}?`,
          message:
            'While you subscribe, they can see and change everything, including expenses, bookings and allergies.',
          confirmLabel: 'Share everything',
        }
      : {
          title: `Share only the schedule with ${displayName}?`,
          message:
            'They keep tournaments, matches and deadlines, and can’t change anything. The rest leaves their phone at its next sync.',
          confirmLabel: 'Share only the schedule',
        };
    const request = updateMember(userId, { isScheduleOnly: !isScheduleOnly });
    startCall({ ...dialog, isDestructive: false }, request);
  }

  function renderMember(member, index) {
    const isSelf = member.userId === user.id;
    // `user` includes a name change that is waiting to sync.
    const name = isSelf ? user.displayName : member.displayName;
    return (
      <ListRow
        key={member.userId}
        leading={<Avatar name={name} colorIndex={index} />}
        title={isSelf ? `${name} (you)` : name}
        subtitle={member.email}
        textsStyle={styles.texts}
        trailing={<Badge {...getRoleBadge(member, family)} />}
        onPress={canManage && !isSelf ? () => setSelectedMember(member) : undefined}
      />
    );
  }

  return (
    <Section title="Members" detail={isRunning ? 'Saving…' : null}>
      <RowGroup>{members.map(renderMember)}</RowGroup>
      <ActionSheet
        isOpen={selectedMember !== null}
        onClose={() => setSelectedMember(null)}
        title={selectedMember?.displayName}
        actions={[
          {
            ...(selectedMember?.isScheduleOnly ? FULL_ACCESS_ACTION : SCHEDULE_ONLY_ACTION),
            onPress: () => confirmAccessChange(selectedMember),
          },
          {
            label: 'Remove from family',
            icon: 'account-remove-outline',
            isDestructive: true,
            onPress: () => confirmRemoval(selectedMember),
          },
        ]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // The badge moves below an address that would otherwise break in mid-word.
  texts: { flexBasis: 'auto' },
});
