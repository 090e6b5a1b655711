import { ListRow, useConfirm, useShareText } from '../../../components';

const STEPS =
  'On a computer, open calendar.google.com. Next to “Other calendars”, choose +, then “From URL”, and paste the link.';

/** Google Calendar's phone apps cannot subscribe to a link, so this sends it to a computer. */
export function GoogleCalendarRow({ url }) {
  const confirm = useConfirm();
  const shareText = useShareText();

  async function offerLink() {
    const shouldShare = await confirm({
      title: 'Google Calendar needs a computer',
      message: `Send yourself the link. ${STEPS} The calendar then shows on your phone too.`,
      confirmLabel: 'Send link',
    });
    if (shouldShare) {
      await shareText({ title: 'Changeover calendar', message: `${STEPS}\n\n${url}` });
    }
  }

  return (
    <ListRow
      icon="google"
      title="Add to Google Calendar"
      subtitle="Finish on a computer"
      onPress={offerLink}
    />
  );
}
