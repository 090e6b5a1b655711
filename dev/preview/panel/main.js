import { createRoot } from 'react-dom/client';
import { Deliveries } from './Deliveries';
import { Logins } from './Logins';
import { StandInControls } from './StandInControls';

createRoot(document.getElementById('panel')).render(
  <>
    <h1>Dev panel</h1>
    <p>Not part of the app. Any new address can sign in: its code arrives in the inbox below.</p>
    <Logins />
    <Deliveries />
    <StandInControls />
  </>,
);
