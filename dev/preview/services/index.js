import { connectivity } from '../../../src/services/connectivity';
import { createEventBuffer } from '../../../src/services/eventBuffer';
import { lifecycle } from '../../../src/services/lifecycle';
import { reportError } from '../../../src/services/reportError';
import { storage } from '../../../src/services/storage';
import { createBillingStandIn } from '../../standIns/billing';
import { createPushStandIn } from '../../standIns/push';
import {
  appendDeviceState,
  onDeviceEvent,
  readDeviceState,
  writeDeviceState,
} from '../deviceState';
import { DatePicker } from './DatePicker';
import { downloadFile, pickSpreadsheet } from './files';
import { createNotifications, permissions } from './notifications';
import { VenueMap } from './VenueMap';

const keychain = {
  getToken: async () => readDeviceState('sessionToken'),
  setToken: async (token) => writeDeviceState('sessionToken', token),
  clearToken: async () => writeDeviceState('sessionToken', null),
  // The preview has no uninstall, and its test logins store a token beside empty storage.
  discardOrphanedToken: async () => {},
  getSignedOutTokens: async () => readDeviceState('signedOutTokens') ?? [],
  setSignedOutTokens: async (tokens) => writeDeviceState('signedOutTokens', tokens),
};

const clipboard = {
  getText: async () => readDeviceState('clipboard') ?? '',
  setText: async (text) => writeDeviceState('clipboard', text),
};

// Read once: screens ask on every render, and constructing a DateTimeFormat is slow.
const { timeZone, hour12 } = Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();

// As in Hermes, JavaScript's own zone stays the one of the launch when the phone moves.
let phoneTimezone = readDeviceState('timezone') ?? timeZone;
onDeviceEvent('timezonechange', (timezone) => {
  phoneTimezone = timezone;
  writeDeviceState('timezone', timezone);
});

const locale = {
  getTimezone: () => phoneTimezone,
  getCurrency: () => 'USD',
  getFirstWeekday: () => new Intl.Locale(navigator.language).getWeekInfo().firstDay % 7,
  is24HourClock: () => !hour12,
};

function createLinks() {
  const urls = createEventBuffer();
  const launchUrl = new URLSearchParams(location.search).get('url');
  if (launchUrl) {
    urls.emit(launchUrl);
  }
  onDeviceEvent('openurl', urls.emit);

  return { openUrl: async (url) => appendDeviceState('openedUrls', url), onUrl: urls.subscribe };
}

/** @returns {import('../../../src/services/types').Services} */
export function createPreviewServices() {
  const apiBaseUrl = location.origin;

  return {
    apiBaseUrl,
    storage,
    connectivity,
    lifecycle,
    keychain,
    clipboard,
    locale,
    reportError,
    DatePicker,
    VenueMap,
    links: createLinks(),
    notifications: createNotifications(),
    push: createPushStandIn({ apiBaseUrl, storage: localStorage, permissions }),
    billing: createBillingStandIn({ storage: localStorage }),
    filePicker: { pickSpreadsheet },
    share: {
      shareText: async (content) => appendDeviceState('sharedTexts', content),
      shareFile: downloadFile,
    },
  };
}
