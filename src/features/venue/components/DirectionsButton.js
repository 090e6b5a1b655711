import { Button } from '../../../components';
import { useDirections } from '../hooks/useDirections';

export function DirectionsButton({ tournament, style }) {
  const { hasDirections, openDirections } = useDirections(tournament);
  return (
    <Button
      isCompact
      label="Directions"
      icon="near-me"
      accessibilityHint={hasDirections ? undefined : 'This tournament has no address yet'}
      isDisabled={!hasDirections}
      onPress={openDirections}
      style={style}
    />
  );
}
