import { writeDeviceState } from '../deviceState';
import { LapseButton } from './LapseButton';
import { restartApp } from './phone';
import { SettingSelect } from './SettingSelect';

function resetPermission() {
  writeDeviceState('permission', null);
}

export function StandInControls() {
  return (
    <section aria-label="Stand-ins">
      <h2>Stand-ins</h2>
      <SettingSelect
        name="pushMode"
        label="Push token (production has none)"
        options={['token', 'none']}
        onChange={restartApp}
      />
      <SettingSelect
        name="permissionAnswer"
        label="Next notification prompt"
        options={['granted', 'denied']}
        onChange={resetPermission}
      />
      <SettingSelect
        name="purchaseOutcome"
        label="Purchase outcome"
        options={['success', 'cancelled', 'failed', 'slow', 'unavailable']}
      />
      <LapseButton />
      <button onClick={restartApp}>Restart the app</button>
    </section>
  );
}
