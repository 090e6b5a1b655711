import { Platform } from 'react-native';
import { billing } from './billing';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { DatePickerDialog } from './DatePickerDialog';
import { DatePickerSheet } from './DatePickerSheet';
import { filePicker } from './filePicker';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { createLinkService } from './links';
import { locale } from './locale';
import { push } from './push';
import { reportError } from './reportError';
import { share } from './share';
import { storage } from './storage';
import { VenueMap } from './VenueMap';

/**
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {boolean} options.hasMapsKey The Google map crashes when it mounts without a key.
 * @param {import('./types').NotificationService} options.notifications
 * @returns {import('./types').Services}
 */
export function createPhoneServices({ apiUrl, hasMapsKey, notifications }) {
  return {
    apiBaseUrl: apiUrl.replace(/\/+$/, ''),
    storage,
    keychain,
    connectivity,
    lifecycle,
    push,
    notifications,
    billing,
    DatePicker: Platform.select({ android: DatePickerDialog, ios: DatePickerSheet }),
    VenueMap: hasMapsKey ? VenueMap : null,
    share,
    clipboard,
    filePicker,
    locale,
    reportError,
    links: createLinkService(),
  };
}
