import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isInviteExpired } from '../../../../server/src/domain/invites.js';
import {
  ActionSheet,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  useShareText,
} from '../../../components';
import { useConfirmedCall } from '../../../hooks/useConfirmedCall';
import { useNow } from '../../../utils/clock';
import { joinDetails } from '../../../utils/joinDetails';
import { buildShareContent, formatExpiry } from '../familyRules';
import { INVITE_MESSAGES } from '../messages';
import { revokeInvite } from '../requests';

export function SentInvites({ invites }) {
  const navigation = useNavigation();
  const now = useNow();
  const shareText = useShareText();
  const [selectedInvite, setSelectedInvite] = useState(null);
  const { startCall, isRunning, isOffline } = useConfirmedCall({ messages: INVITE_MESSAGES });

  const shareInvite = (invite) => shareText(buildShareContent(invite));
  const openForm = ({ email }) => navigation.navigate('InviteForm', { email });

  function confirmRevocation({ id, email }) {
    const dialog = {
      title: 'Revoke this invite?',
      message: `The link and code sent to ${email} stop working.`,
      confirmLabel: 'Revoke',
      cancelLabel: 'Keep invite',
    };
    startCall(dialog, revokeInvite(id));
  }

  function renderInvite(invite) {
    const isExpired = isInviteExpired(invite, now);
    const action = isExpired
      ? { icon: 'refresh', label: `Invite ${invite.email} again`, onPress: openForm }
      : { icon: 'export-variant', label: `Share invite for ${invite.email}`, onPress: shareInvite };
    return (
      <ListRow
        key={invite.id}
        icon="email-fast-outline"
        tone={isExpired ? 'neutral' : 'accent'}
        title={invite.email}
        subtitle={joinDetails([
          invite.isScheduleOnly && 'Schedule only',
          formatExpiry(invite, now),
        ])}
        onPress={isOffline || isRunning ? undefined : () => setSelectedInvite(invite)}
        action={<IconButton {...action} variant="plain" onPress={() => action.onPress(invite)} />}
      />
    );
  }

  return (
    <Section title="Invited" detail={isRunning ? 'Revoking…' : null}>
      <RowGroup>{invites.map(renderInvite)}</RowGroup>
      <ActionSheet
        isOpen={selectedInvite !== null}
        onClose={() => setSelectedInvite(null)}
        title={selectedInvite?.email}
        actions={[
          {
            label: 'Send again',
            description: 'You can change what they’ll see',
            icon: 'email-outline',
            onPress: () => openForm(selectedInvite),
          },
          {
            label: 'Revoke invite',
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => confirmRevocation(selectedInvite),
          },
        ]}
      />
    </Section>
  );
}
