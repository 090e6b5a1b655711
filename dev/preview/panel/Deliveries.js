import axios from 'axios';
import { readDeviceState } from '../deviceState';
import { ListSection } from './ListSection';
import { dispatchDeviceEvent } from './phone';

const formatTime = (instant) => new Date(instant).toLocaleString();
const readNewestFirst = (name) => (readDeviceState(name) ?? []).reverse();

const fetchMail = async () => (await axios.get('/dev/mail')).data;
const fetchPushes = async () => (await axios.get('/dev/pushes')).data;
const loadNotifications = async () => [
  ...readNewestFirst('displayedNotifications'),
  ...readNewestFirst('scheduledNotifications'),
];
const loadSharedContent = async () => [
  ...readNewestFirst('sharedTexts').map(({ message }) => message),
  ...readNewestFirst('openedUrls'),
];

function NotificationText({ notification, caption }) {
  return (
    <span>
      <strong>{notification.title}</strong> {notification.body}
      <small>{caption}</small>
    </span>
  );
}

function renderMail({ subject, to, text, receivedAt }) {
  return (
    <details>
      <summary>
        <strong>{subject}</strong>
        <small>
          To {to} · {formatTime(receivedAt)}
        </small>
      </summary>
      <pre>{text}</pre>
    </details>
  );
}

function renderPush({ notification, sentAt }) {
  return <NotificationText notification={notification} caption={formatTime(sentAt)} />;
}

function renderNotification({ timestamp, ...notification }) {
  if (timestamp) {
    const caption = `Scheduled for ${formatTime(timestamp)}`;
    return <NotificationText notification={notification} caption={caption} />;
  }
  return (
    <>
      <NotificationText notification={notification} caption="Displayed" />
      <button onClick={() => dispatchDeviceEvent('notificationpress', notification.data)}>
        Tap
      </button>
    </>
  );
}

export function Deliveries() {
  return (
    <>
      <ListSection
        title="Mail inbox"
        emptyText="Sign-in codes, invites and reminders arrive here."
        loadItems={fetchMail}
        renderItem={renderMail}
      />
      <ListSection
        title="Delivered pushes"
        emptyText="The server has sent none."
        loadItems={fetchPushes}
        renderItem={renderPush}
      />
      <ListSection
        title="Notifications on this phone"
        emptyText="None displayed or scheduled."
        loadItems={loadNotifications}
        renderItem={renderNotification}
      />
      <ListSection
        title="Shared text and opened links"
        emptyText="The app has handed nothing to another app."
        loadItems={loadSharedContent}
        renderItem={(text) => <pre>{text}</pre>}
      />
    </>
  );
}
