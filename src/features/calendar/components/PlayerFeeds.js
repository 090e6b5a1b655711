import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Avatar,
  Button,
  ListRow,
  RowGroup,
  Section,
  Text,
  useShareText,
} from '../../../components';
import { selectPlayers } from '../../../store';
import { spacing } from '../../../theme';
import { useFeed } from '../hooks/useFeed';

const buildShareContent = ({ name }, { url }) => ({
  title: `${name}’s tennis calendar`,
  message: `Subscribe to this link in your calendar app to follow ${name}’s tournaments: ${url}`,
});

function PlayerFeedRow({ player }) {
  const { name, colorIndex } = player;
  const shareText = useShareText();
  const { feed, create, revoke, isRunning, isOffline } = useFeed(player.id);
  const buttonProps = { variant: 'text', isCompact: true };
  const callProps = { ...buttonProps, isLoading: isRunning, isDisabled: isOffline };
  return (
    <ListRow
      title={name}
      subtitle={feed ? 'Link is on' : 'No link yet'}
      leading={<Avatar name={name} colorIndex={colorIndex} />}
      trailing={
        <View style={styles.buttons}>
          {feed ? (
            <>
              <Button
                {...buttonProps}
                label="Share"
                aria-label={`Share ${name}’s link`}
                onPress={() => shareText(buildShareContent(player, feed))}
              />
              <Button
                {...callProps}
                label="Turn off"
                aria-label={`Turn off ${name}’s link`}
                onPress={revoke}
              />
            </>
          ) : (
            <Button
              {...callProps}
              label="Create link"
              aria-label={`Create link for ${name}`}
              onPress={create}
            />
          )}
        </View>
      }
    />
  );
}

export function PlayerFeeds() {
  const players = useSelector(selectPlayers);
  return players.length === 0 ? null : (
    <Section title="For a coach">
      <Text variant="secondary">
        A link with one player’s tournaments and deadlines only. The coach needs no account.
      </Text>
      <RowGroup>
        {players.map((player) => (
          <PlayerFeedRow key={player.id} player={player} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.lg },
});
