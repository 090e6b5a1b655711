import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatInviteCode } from '../../../../server/src/domain/invites.js';
import {
  Button,
  Card,
  EmptyState,
  ScreenHeader,
  ScrollScreen,
  Text,
  useShareText,
} from '../../../components';
import { spacing } from '../../../theme';
import { useNow } from '../../../utils/clock';
import { buildShareContent, formatExpiry } from '../familyRules';

function describeOutcome({ email, isMailSent }) {
  return isMailSent
    ? {
        icon: 'email-check-outline',
        tone: 'success',
        title: 'Invite sent',
        message: `We e-mailed ${email}. You can also send the link in a message.`,
      }
    : {
        icon: 'email-alert-outline',
        tone: 'warning',
        title: 'Send the link yourself',
        message: `The invite is ready, but we couldn’t e-mail ${email} just now.`,
      };
}

export function InviteResult({ invite }) {
  const navigation = useNavigation();
  const now = useNow();
  const shareText = useShareText();
  const footer = (
    <>
      <Button
        label="Share link"
        icon="export-variant"
        onPress={() => shareText(buildShareContent(invite))}
      />
      <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader leading="close" />} footer={footer}>
      <EmptyState {...describeOutcome(invite)}>
        <Card style={styles.card}>
          <Text variant="overline">Invite code</Text>
          <Text selectable variant="headline" align="center">
            {formatInviteCode(invite.code)}
          </Text>
          <Text variant="secondary" align="center">
            {formatExpiry(invite, now)}
          </Text>
        </Card>
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: spacing.xs } });
