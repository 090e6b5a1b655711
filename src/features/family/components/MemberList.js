import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet, Avatar, Badge, ListRow, RowGroup, Section } from '../../../components';
import { useConfirmedCall } from '../../../hooks/useConfirmedCall';
import { getRoleBadge } from '../familyRules';
import { removeMember } from '../requests';

export function MemberList({ account }) {
  const { members, family, user } = account;
  const [selectedMember, setSelectedMember] = useState(null);
  const { startCall, isRunning, isOffline } = useConfirmedCall();
  const isRemovalAllowed = account.role === 'owner' && !isOffline && !isRunning;

  function confirmRemoval({ userId, displayName }) {
    const dialog = {
      title: `Remove ${displayName}?`,
      message: 'They lose access and stop getting reminders. What they added stays.',
      confirmLabel: 'Remove',
    };
    startCall(dialog, removeMember(userId));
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
        onPress={isRemovalAllowed && !isSelf ? () => setSelectedMember(member) : undefined}
      />
    );
  }

  return (
    <Section title="Members" detail={isRunning ? 'Removing…' : null}>
      <RowGroup>{members.map(renderMember)}</RowGroup>
      <ActionSheet
        isOpen={selectedMember !== null}
        onClose={() => setSelectedMember(null)}
        title={selectedMember?.displayName}
        actions={[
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
