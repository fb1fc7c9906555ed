import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Field } from './Field';
import { SwitchRow } from './SwitchRow';

// Native views ignore `aria-*` props, and only some components translate them.

test('a switch has a native label', () => {
  render(<SwitchRow label="Background GPS" value onChange={() => {}} />);

  expect(screen.getByRole('switch').props.accessibilityLabel).toBe('Background GPS');
});

test('a field error is a native live region', () => {
  render(<Field label="Height" error="Enter a size" />);

  expect(screen.getByText('Enter a size').props.accessibilityLiveRegion).toBe('polite');
});
