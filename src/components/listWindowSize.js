/**
 * The `windowSize` of a long list: the visible screen, one above and one below. Every mounted row
 * renders again when a filter or a search changes, and the default of 21 would mount hundreds.
 */
export const LIST_WINDOW_SIZE = 3;
