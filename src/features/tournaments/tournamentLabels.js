export const STATUS_LABELS = {
  planned: 'Planned',
  entered: 'Entered',
  withdrawn: 'Withdrawn',
  completed: 'Completed',
};
