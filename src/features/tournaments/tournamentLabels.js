export const STATUS_LABELS = {
  planned: 'Planned',
  entered: 'Entered',
  withdrawn: 'Withdrawn',
  completed: 'Completed',
};

/** Joins the parts that have a value: `Jan 23–25 · Tucson, AZ`. */
export const joinDetails = (parts) => parts.filter(Boolean).join(' · ');

/** The address, then the city unless the address names it. */
export const listAddressLines = ({ address, city }) =>
  [address, !address.includes(city) && city].filter(Boolean);
