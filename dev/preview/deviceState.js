/**
 * The simulated phone's state. It lives in localStorage, where the app's frame, the dev panel and
 * the end-to-end tests all read it.
 */

export const readDeviceState = (name) => JSON.parse(localStorage.getItem(`dev:${name}`));

export function writeDeviceState(name, value) {
  localStorage.setItem(`dev:${name}`, JSON.stringify(value));
}

export function appendDeviceState(name, entry) {
  writeDeviceState(name, [...(readDeviceState(name) ?? []), entry]);
}

/** Subscribes to an operating-system event that the panel or a test dispatches on the window. */
export function onDeviceEvent(name, listener) {
  const handleEvent = (event) => listener(event.detail);
  window.addEventListener(name, handleEvent);
  return () => window.removeEventListener(name, handleEvent);
}
