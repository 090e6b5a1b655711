import { DEFAULT_SETTINGS } from '../../standIns/settings';
import { readDeviceState, writeDeviceState } from '../deviceState';
import { usePolledValue } from './usePolledValue';

const loadSettings = async () => ({ ...DEFAULT_SETTINGS, ...readDeviceState('settings') });

export function SettingSelect({ name, label, options, onChange }) {
  const storedValue = usePolledValue(loadSettings, DEFAULT_SETTINGS)[name];

  function handleChange({ target }) {
    writeDeviceState('settings', { ...readDeviceState('settings'), [name]: target.value });
    onChange?.();
  }

  return (
    <label>
      {label}
      <select key={storedValue} defaultValue={storedValue} onChange={handleChange}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
