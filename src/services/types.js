/**
 * The services that an entry point hands to `App`.
 *
 * @typedef {object} Services
 * @property {string} apiBaseUrl Origin of the API, without a trailing slash.
 * @property {StorageService} storage
 * @property {KeychainService} keychain
 * @property {ConnectivityService} connectivity
 * @property {LifecycleService} lifecycle
 * @property {PushService} push
 * @property {NotificationService} notifications
 * @property {BillingService} billing
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {import('react').ComponentType<VenueMapProps> | null} VenueMap Null without a Maps key.
 * @property {ShareService} share
 * @property {ClipboardService} clipboard
 * @property {FilePickerService} filePicker
 * @property {LocaleService} locale
 * @property {LinkService} links
 * @property {(error: unknown) => void} reportError Receives every unexpected error.
 */

/** @typedef {() => void} Unsubscribe */

/**
 * @typedef {object} StorageService
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 * @property {() => Promise<string[]>} getAllKeys
 */

/**
 * @typedef {object} KeychainService
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 * @property {() => Promise<string[]>} getSignedOutTokens Those that the server has yet to revoke.
 * @property {(tokens: string[]) => Promise<void>} setSignedOutTokens
 * @property {() => Promise<void>} discardOrphanedToken Signs out the session that an uninstall left
 *   behind. It must run before anything is written to storage.
 */

/**
 * Reports the radio's state. Request outcomes decide whether the server is reachable.
 *
 * @typedef {object} ConnectivityService
 * @property {(listener: (isConnected: boolean) => void) => Unsubscribe} onChange
 */

/**
 * @typedef {object} LifecycleService
 * @property {(listener: (isForeground: boolean) => void) => Unsubscribe} onChange
 */

/** @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus */

/**
 * @typedef {object} Notification
 * @property {string} id Displaying or scheduling an existing ID replaces that notification.
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data Holds `tournamentId` when a tap opens a tournament.
 */

/**
 * @typedef {object} PushService
 * @property {() => Promise<PermissionStatus>} getPermission Does not prompt.
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {() => Promise<string | null>} getToken
 * @property {(listener: (message: Notification) => void) => Unsubscribe} onMessage
 */

/**
 * @typedef {object} NotificationService
 * @property {(notification: Notification) => Promise<void>} display
 * @property {(notification: Notification, timestamp: number) => Promise<void>} schedule
 *   `timestamp` is in epoch milliseconds and must be in the future.
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(id: string) => Promise<void>} cancelScheduled
 * @property {() => Promise<void>} cancelAll Removes scheduled and displayed notifications.
 * @property {(listener: (data: Notification['data']) => void) => Unsubscribe} onPress
 *   Also reports, once, the press that launched the app.
 * @property {() => Promise<void>} openSettings
 */

/**
 * `purchase` and `restore` reject when the store reports a failure.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<{price: string, period: 'month' | 'year'} | null>} getOffer
 *   Null when subscriptions are unavailable. `price` is formatted by the store.
 * @property {() => Promise<{receipt: string | null}>} purchase A null receipt means cancelled.
 * @property {() => Promise<{receipt: string | null}>} restore A null receipt means none exists.
 * @property {() => Promise<{receipt: string | null}>} getStatus The current receipt; no prompt.
 */

/**
 * A modal picker that is open while mounted. Values are wall-clock strings without a zone.
 *
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value `YYYY-MM-DD` or `HH:mm`.
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onDismiss
 */

/** @typedef {{lat: number, lng: number}} Coordinates */

/**
 * @typedef {object} VenueMapProps
 * @property {Coordinates | null} pin
 * @property {(pin: Coordinates) => void} [onPinChange] Without it the map is not interactive.
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} style
 */

/**
 * @typedef {object} ShareService
 * @property {(content: {title: string, message: string}) => Promise<void>} shareText
 * @property {(file: {fileName: string, mimeType: string, base64: string}) => Promise<void>} shareFile
 */

/**
 * @typedef {object} ClipboardService
 * @property {() => Promise<string>} getText
 * @property {(text: string) => Promise<void>} setText
 */

/**
 * @typedef {object} FilePickerService
 * @property {() => Promise<{name: string, size: number | null, formPart: object} | null>} pickSpreadsheet
 *   Null when cancelled. `formPart` is the value to append to a `FormData`. Rejects with the code
 *   `file_not_copied` when the file cannot be read or stored.
 */

/**
 * @typedef {object} LocaleService
 * @property {() => string} getTimezone An IANA name. It can change while the app runs.
 * @property {() => string} getCurrency An ISO 4217 code.
 * @property {() => number} getFirstWeekday 0 is Sunday.
 * @property {() => boolean} is24HourClock
 */

/**
 * @typedef {object} LinkService
 * @property {(url: string) => Promise<void>} openUrl
 * @property {(listener: (url: string) => void) => Unsubscribe} onUrl
 *   Also reports, once, the URL that launched the app.
 */

export {};
