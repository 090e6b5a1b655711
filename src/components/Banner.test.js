import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('announces an error to the screen reader', () => {
  render(<Banner tone="danger" title="Not sent" message="Try again." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not sent. Try again.');
});

test('does not announce a notice', () => {
  render(<Banner message="Check the dates." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
