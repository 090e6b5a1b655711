import { Text } from '../../../components';

// The longest text that each size fits in a summary card on a 320 pt screen.
const VARIANTS = [
  { variant: 'display', maxLength: 9 },
  { variant: 'hero', maxLength: 11 },
  { variant: 'title', maxLength: Infinity },
];

/** A summary card's figure. A long one shrinks, and never breaks inside the number. */
export function HeadlineAmount({ text, color }) {
  const { variant } = VARIANTS.find(({ maxLength }) => text.length <= maxLength);
  return (
    <Text variant={variant} color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
}
