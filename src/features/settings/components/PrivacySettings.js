import { RowGroup, Section, SwitchRow } from '../../../components';
import { useAiConsent } from '../../ai/hooks/useAiConsent';
import { useSaveSetting } from '../hooks/useSaveSetting';

export function PrivacySettings({ user }) {
  const saveSetting = useSaveSetting('user');
  const { requestConsent, consentSheet } = useAiConsent();
  return (
    <Section title="Privacy">
      <RowGroup>
        <SwitchRow
          icon="creation-outline"
          title="AI features"
          subtitle="Send what the assistant and meals need to the AI provider"
          isOn={user.hasAiConsent}
          onChange={(isOn) => (isOn ? requestConsent() : saveSetting({ hasAiConsent: false }))}
        />
      </RowGroup>
      {consentSheet}
    </Section>
  );
}
