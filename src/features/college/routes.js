import { CoachContactFormScreen } from './screens/CoachContactFormScreen';
import { CollegeScreen } from './screens/CollegeScreen';
import { CollegeStepsScreen } from './screens/CollegeStepsScreen';
import { RatingFormScreen } from './screens/RatingFormScreen';
import { RatingsScreen } from './screens/RatingsScreen';
import { SchoolScreen } from './screens/SchoolScreen';

export const routes = [
  { name: 'College', component: CollegeScreen },
  { name: 'CollegeSteps', component: CollegeStepsScreen },
  { name: 'Ratings', component: RatingsScreen },
  { name: 'RatingForm', component: RatingFormScreen },
  { name: 'School', component: SchoolScreen },
  { name: 'CoachContactForm', component: CoachContactFormScreen },
];
