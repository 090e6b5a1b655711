import { AppState } from 'react-native';

/** @type {import('./types').LifecycleService} */
export const lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
