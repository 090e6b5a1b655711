import { act, screen } from '@testing-library/react-native';

export function FakeDatePicker() {
  return null;
}

/** Confirms the open picker with `YYYY-MM-DD` or `HH:mm`. */
export async function pickDate(value) {
  const picker = screen.UNSAFE_getByType(FakeDatePicker);
  await act(async () => picker.props.onConfirm(value));
}
