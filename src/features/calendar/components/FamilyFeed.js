import { Platform } from 'react-native';
import {
  Button,
  ListRow,
  RowGroup,
  Section,
  showToast,
  Text,
  useOpenUrl,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { listCalendarApps } from '../calendarApps';
import { useFeed } from '../hooks/useFeed';
import { GoogleCalendarRow } from './GoogleCalendarRow';

export function FamilyFeed() {
  const { clipboard } = useServices();
  const openUrl = useOpenUrl();
  const { feed, create, revoke, isRunning, isOffline } = useFeed(null);

  if (!feed) {
    return (
      <Button
        label="Create my link"
        icon="link-variant"
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={create}
      />
    );
  }

  async function copyUrl() {
    await clipboard.setText(feed.url);
    showToast('Link copied');
  }

  return (
    <Section title="Your link">
      <RowGroup>
        {listCalendarApps(Platform.OS).map(({ name, icon, buildSubscribeUrl }) => (
          <ListRow
            key={name}
            icon={icon}
            title={`Add to ${name}`}
            onPress={() => openUrl(buildSubscribeUrl(feed.url))}
          />
        ))}
        <GoogleCalendarRow url={feed.url} />
        <ListRow
          icon="content-copy"
          title="Copy link"
          subtitle="Paste it where your calendar says “From URL” or “Subscribe”"
          hasChevron={false}
          onPress={copyUrl}
        />
      </RowGroup>
      <Text variant="secondary">
        Anyone with the link can see this calendar, so keep it private. Calendar apps can take up to
        a day to show a change.
      </Text>
      <Button
        label="Turn off my link"
        variant="danger"
        isCompact
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={revoke}
      />
    </Section>
  );
}
