import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { ListRow } from './ListRow';

// The width of "Featherstonehaugh" in the title's font.
const LONG_WORD_WIDTH = 148;

function getTitleBasis(title) {
  render(<ListRow title={title} value="$20" />);
  const [texts] = screen.root.findAll(
    ({ type, props }) => type === 'View' && StyleSheet.flatten(props.style)?.flexBasis,
  );
  return StyleSheet.flatten(texts.props.style).flexBasis;
}

beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));

it('reserves the width of the longest word of its title beside a value', () => {
  expect(getTitleBasis('The Featherstonehaugh household')).toBeGreaterThanOrEqual(LONG_WORD_WIDTH);
});

it('reserves no more for a long title of short words', () => {
  expect(getTitleBasis('Desert Winter Open of the South-West')).toBe(getTitleBasis('Open'));
});
