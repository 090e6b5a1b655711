import {
  callApi,
  pullChanges,
  selectAccess,
  selectFamilyValue,
  selectPlayers,
  setFamilyValue,
} from '../../store';

/** @import { ChatMessage, Thunk } from '../../api/types' */

const MESSAGES_URL = '/v1/assistant/messages';
const CACHE_NAME = 'chatPages';
// Keeps pasted pages from filling the phone's storage.
const MAX_CACHED_TEXT_LENGTH = 1500;

export const selectCachedPage = (state, playerId) =>
  selectFamilyValue(state, CACHE_NAME)?.[playerId] ?? null;

/** @param {import('../../api/types').ChatMessage} message */
export const isReferral = ({ actions }) =>
  actions.some(({ type }) => type === 'medical' || type === 'emergency');

/** Combines the latest `page` with the older messages of `history`. Both are newest first. */
export function mergeLatestPage(history, page) {
  const findIndex = (message) => history.messages.findIndex(({ id }) => id === message.id);
  // A slow response can be older than the history that is already shown.
  if (history && (page.messages.length === 0 || findIndex(page.messages[0]) > 0)) {
    return history;
  }
  const overlapIndex = history ? findIndex(page.messages.at(-1)) : -1;
  if (overlapIndex === -1) {
    return page;
  }
  return { ...history, messages: [...page.messages, ...history.messages.slice(overlapIndex + 1)] };
}

const cachePage = (playerId, page) => (dispatch, getState) => {
  const state = getState();
  if (selectAccess(state) !== 'full') {
    return;
  }
  const messages = page.messages.map((message) => ({
    ...message,
    text: message.text.slice(0, MAX_CACHED_TEXT_LENGTH),
  }));
  // Rebuilding from the current players drops the page of a deleted one.
  const entries = selectPlayers(state).map(({ id }) => [
    id,
    id === playerId ? { ...page, messages } : selectCachedPage(state, id),
  ]);
  dispatch(setFamilyValue(CACHE_NAME, Object.fromEntries(entries)));
};

/**
 * Without `beforeId`, the latest page.
 *
 * @returns {Thunk<{messages: ChatMessage[], hasMore: boolean}>}
 */
export const fetchPage = (playerId, beforeId) =>
  callApi({ url: MESSAGES_URL, params: { playerId, beforeId } });

export const fetchLatestPage = (playerId) => async (dispatch) => {
  const page = await dispatch(fetchPage(playerId));
  dispatch(cachePage(playerId, page));
  return page;
};

/** A page that was cached during the request may be newer, and stays. */
export const prefetchLatestPage = (playerId) => async (dispatch, getState) => {
  const page = await dispatch(fetchPage(playerId));
  if (selectCachedPage(getState(), playerId) === null) {
    dispatch(cachePage(playerId, page));
  }
};

/** Resolves to the latest page, which starts with the reply. */
export const postMessage =
  (message) =>
  async (dispatch, _getState, { services }) => {
    const data = { ...message, timezone: services.locale.getTimezone() };
    try {
      const page = await dispatch(callApi({ method: 'post', url: MESSAGES_URL, data }));
      dispatch(cachePage(message.playerId, page));
      // The reply may have created a reminder.
      await dispatch(pullChanges());
      return page;
    } catch (error) {
      if (error.code === 'ai_consent_required') {
        // The consent may have been withdrawn on another phone since the last pull.
        await dispatch(pullChanges());
      }
      throw error;
    }
  };
