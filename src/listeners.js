import { addReminderListeners } from './features/reminders/listeners';

/** Each entry receives the store's `startListening` and adds one feature's listeners. */
export const LISTENERS = [addReminderListeners];
