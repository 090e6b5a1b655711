import { FamilyScreen } from './screens/FamilyScreen';
import { InviteFormScreen } from './screens/InviteFormScreen';
import { InviteOfferScreen } from './screens/InviteOfferScreen';
import { JoinFamilyScreen } from './screens/JoinFamilyScreen';

export const routes = [
  { name: 'Family', component: FamilyScreen },
  { name: 'InviteForm', component: InviteFormScreen },
  { name: 'InviteOffer', component: InviteOfferScreen },
  { name: 'JoinFamily', component: JoinFamilyScreen },
];
