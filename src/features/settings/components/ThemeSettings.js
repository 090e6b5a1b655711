import { useDispatch, useSelector } from 'react-redux';
import { PillGroup, Section } from '../../../components';
import { selectThemePreference, setThemePreference } from '../../../store';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function ThemeSettings() {
  const dispatch = useDispatch();
  const theme = useSelector(selectThemePreference);
  return (
    <Section title="Theme">
      <PillGroup
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => dispatch(setThemePreference(value))}
      />
    </Section>
  );
}
