import { reportUnlessApiError } from '../../api/ApiError';
import {
  pullChanges,
  selectAccount,
  selectHasLoaded,
  sessionEnded,
  sessionStarted,
  syncFinished,
} from '../../store';
import { createSerialRunner } from '../../store/createSerialRunner';
import { createNotifier } from './createNotifier';
import { selectPermission } from './permission';
import { selectReminderRecords } from './selectors';

// A sync cycle follows every launch, foreground and reconnect, so it also notices a changed
// permission or token and retries whatever failed.
const shouldRefresh = (action, state, previousState) =>
  selectHasLoaded(state) &&
  (syncFinished.match(action) ||
    [selectReminderRecords, selectAccount, selectPermission].some(
      (selectValue) => selectValue(previousState) !== selectValue(state),
    ));

async function runSession(startListening, listenerApi) {
  const { dispatch, getState, signal } = listenerApi;
  const { lifecycle, notifications, push, reportError } = listenerApi.extra.services;
  const notifier = createNotifier(listenerApi);
  const runSerially = createSerialRunner();
  const runTask = (task) =>
    runSerially(() => signal.aborted || task()).catch((error) =>
      reportUnlessApiError(error, reportError),
    );

  function refresh() {
    if (selectHasLoaded(getState())) {
      runTask(notifier.registerPushToken);
      runTask(notifier.rebuildSchedule);
    }
  }

  const unsubscribers = [
    startListening({ predicate: shouldRefresh, effect: refresh }),
    // The phone's zone may have changed, and on a poor connection the app may close before a sync ends.
    lifecycle.onChange(refresh),
    push.onMessage((notification) => {
      runTask(() => notifier.displayPush(notification));
      dispatch(pullChanges());
    }),
  ];
  signal.addEventListener('abort', () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
  refresh();

  await listenerApi.take(sessionEnded.match);
  listenerApi.cancel();
  // The session's teardown has cancelled everything, but a task in progress may have added more.
  await runSerially(() => notifications.cancelAll());
}

export function addReminderListeners(startListening) {
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, listenerApi) => runSession(startListening, listenerApi),
  });
}
