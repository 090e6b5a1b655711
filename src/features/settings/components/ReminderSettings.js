import { useState } from 'react';
import { Banner, ListRow, RowGroup, Section, Sheet, SwitchRow } from '../../../components';
import { SAVE_FAILURE_MESSAGE } from '../../../hooks/useSaveWrites';
import { PermissionBanner } from '../../reminders/components/PermissionBanner';
import { useSaveSetting } from '../hooks/useSaveSetting';

const CHANNELS = [
  { field: 'notifyByPush', title: 'Notifications', icon: 'bell-outline' },
  { field: 'notifyByEmail', title: 'E-mail', icon: 'email-outline' },
];

const KINDS = [
  { field: 'remindEntry', title: 'Entry deadlines', subtitle: '3 days before' },
  { field: 'remindWithdrawal', title: 'Withdrawal deadlines', subtitle: '3 days before' },
  {
    field: 'remindFinal',
    title: 'Final reminder',
    subtitle: '24 hours before, if you still need to act',
  },
  { field: 'remindMatch', title: 'Matches', subtitle: '1 hour before, never by e-mail' },
  {
    field: 'remindChanges',
    title: 'Schedule changes',
    subtitle: 'When someone else withdraws, moves or deletes a tournament',
  },
  {
    field: 'remindCancellation',
    title: 'Free cancellation',
    subtitle: 'Before it ends for a hotel or car',
    isFullAccessOnly: true,
  },
  {
    field: 'remindCustom',
    title: 'Custom reminders',
    subtitle: 'Set by your family or the assistant',
    isFullAccessOnly: true,
  },
];

/** Names the `kinds` that are off, since those are the ones that can let a deadline slip. */
function describeKinds(kinds, user) {
  const offTitles = kinds.filter(({ field }) => !user[field]).map(({ title }) => title);
  return offTitles.length === 0 ? `All ${kinds.length} are on` : `Off: ${offTitles.join(', ')}`;
}

const renderSwitches = (settings, user, onSave) =>
  settings.map(({ field, title, subtitle, icon }) => (
    <SwitchRow
      key={field}
      title={title}
      subtitle={subtitle}
      icon={icon}
      isOn={user[field]}
      onChange={(isOn) => onSave({ [field]: isOn })}
    />
  ));

function KindSwitches({ kinds, user }) {
  const saveSetting = useSaveSetting('user');
  const [hasFailed, setHasFailed] = useState(false);
  const saveKind = async (fields) => setHasFailed(!(await saveSetting(fields)));
  return (
    <>
      {hasFailed ? <Banner tone="danger" message={SAVE_FAILURE_MESSAGE} /> : null}
      <RowGroup>{renderSwitches(kinds, user, saveKind)}</RowGroup>
    </>
  );
}

export function ReminderSettings({ account: { user, access } }) {
  const saveSetting = useSaveSetting('user');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const kinds = KINDS.filter(({ isFullAccessOnly }) => access === 'full' || !isFullAccessOnly);

  return (
    <Section title="Reminders">
      <PermissionBanner />
      <RowGroup>
        {renderSwitches(CHANNELS, user, saveSetting)}
        <ListRow
          icon="format-list-checks"
          title="Kinds of reminder"
          subtitle={describeKinds(kinds, user)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {user.notifyByPush || user.notifyByEmail ? null : (
        <Banner tone="warning" message="With both off, you won’t get any reminders." />
      )}
      <Sheet isOpen={isSheetOpen} title="Kinds of reminder" onClose={() => setIsSheetOpen(false)}>
        <KindSwitches kinds={kinds} user={user} />
      </Sheet>
    </Section>
  );
}
