import axios from 'axios';
import { RECEIPT_KEY } from '../../standIns/billing';
import { readDeviceState } from '../deviceState';

/** Ends the signed-in family's subscription on the server and in this phone's fake store. */
async function lapseSubscription() {
  const token = readDeviceState('sessionToken');
  if (token) {
    await axios.delete('/dev/subscription', { headers: { Authorization: `Bearer ${token}` } });
    localStorage.removeItem(RECEIPT_KEY);
  }
}

export function LapseButton() {
  return <button onClick={lapseSubscription}>Lapse the subscription (shows within 15 s)</button>;
}
