import { STATUS_LABELS } from './tournamentLabels';

/** @import { Tournament } from '../../api/types' */

/** The stored statuses plus `alternate`, which is stored as `entered` with `isAlternate`. */
export const DISPLAY_STATUSES = {
  planned: {
    label: STATUS_LABELS.planned,
    description: 'Not entered yet',
    icon: 'calendar-blank-outline',
    tone: 'neutral',
  },
  entered: {
    label: STATUS_LABELS.entered,
    description: 'The entry is in',
    icon: 'check',
    tone: 'success',
  },
  alternate: {
    label: 'Alternate',
    description: 'Entered, and waiting for a spot in the draw',
    icon: 'timer-sand',
    tone: 'warning',
  },
  withdrawn: {
    label: STATUS_LABELS.withdrawn,
    description: 'No longer playing',
    icon: 'exit-run',
    tone: 'danger',
  },
  completed: {
    label: STATUS_LABELS.completed,
    description: 'Played and done',
    icon: 'flag-checkered',
    tone: 'info',
  },
};

/** @param {Tournament} tournament */
export const getDisplayStatus = ({ status, isAlternate }) =>
  status === 'entered' && isAlternate ? 'alternate' : status;

export const toStatusFields = (displayStatus) =>
  displayStatus === 'alternate'
    ? { status: 'entered', isAlternate: true }
    : { status: displayStatus, isAlternate: false };
