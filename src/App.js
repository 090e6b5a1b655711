import { useEffect, useState } from 'react';
import { AppProviders } from './AppProviders';
import { LISTENERS } from './listeners';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store';

/** @param {{services: import('./services/types').Services}} props */
export function App({ services }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    const instance = createStore({ services, listeners: LISTENERS });
    instance.start();
    setStore(instance.store);
    return () => {
      instance.stop();
    };
  }, [services]);

  return store ? (
    <AppProviders store={store} services={services}>
      <RootNavigator />
    </AppProviders>
  ) : null;
}
