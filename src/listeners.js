import { addAssistantListeners } from './features/assistant/listeners';
import { addFamilyListeners } from './features/family/listeners';
import { addReminderListeners } from './features/reminders/listeners';
import { addSubscriptionListeners } from './features/subscription/listeners';

/** Each entry receives the store's `startListening` and adds one feature's listeners. */
export const LISTENERS = [
  addAssistantListeners,
  addFamilyListeners,
  addReminderListeners,
  addSubscriptionListeners,
];
