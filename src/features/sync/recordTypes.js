import { recordTypes as checklist } from '../checklist/recordTypes';
import { recordTypes as college } from '../college/recordTypes';
import { recordTypes as expenses } from '../expenses/recordTypes';
import { recordTypes as matches } from '../matches/recordTypes';
import { recordTypes as meals } from '../meals/recordTypes';
import { recordTypes as players } from '../players/recordTypes';
import { recordTypes as reminders } from '../reminders/recordTypes';
import { recordTypes as season } from '../season/recordTypes';
import { recordTypes as settings } from '../settings/recordTypes';
import { recordTypes as sharedCosts } from '../sharedCosts/recordTypes';
import { recordTypes as tournaments } from '../tournaments/recordTypes';
import { recordTypes as travel } from '../travel/recordTypes';

/** Every feature's record types, by collection. */
export const RECORD_TYPES = {
  ...checklist,
  ...college,
  ...expenses,
  ...matches,
  ...meals,
  ...players,
  ...reminders,
  ...season,
  ...settings,
  ...sharedCosts,
  ...tournaments,
  ...travel,
};
