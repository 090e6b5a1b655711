import { PaywallScreen } from './screens/PaywallScreen';

export const routes = [{ name: 'Paywall', component: PaywallScreen }];
