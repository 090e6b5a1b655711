import axios from 'axios';
import { storage } from '../../../src/services/storage';
import { writeDeviceState } from '../deviceState';
import { ListSection } from './ListSection';
import { restartApp } from './phone';

const fetchLogins = async () => (await axios.get('/dev/logins')).data;

/** Restarts the app as a fresh install that is signed in as `email`. */
async function signIn(email) {
  const { data } = await axios.post('/dev/sessions', { email });
  await storage.clear();
  localStorage.clear();
  writeDeviceState('sessionToken', data.token);
  restartApp();
}

export function Logins() {
  return (
    <ListSection
      title="Test logins"
      emptyText="Waiting for the API."
      loadItems={fetchLogins}
      renderItem={({ email, label }) => (
        <>
          <span>
            <strong>{email}</strong>
            <small>{label}</small>
          </span>
          <button aria-label={`Sign in as ${email}`} onClick={() => signIn(email)}>
            Sign in
          </button>
        </>
      )}
    />
  );
}
