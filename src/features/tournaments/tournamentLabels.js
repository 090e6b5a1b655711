export const STATUS_LABELS = {
  planned: 'Planned',
  entered: 'Entered',
  withdrawn: 'Withdrawn',
  completed: 'Completed',
};

export const CIRCUIT_LABELS = { usta: 'USTA', itf: 'ITF', utr: 'UTR', other: 'Other' };
