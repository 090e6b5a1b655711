/** Joins the parts that have a value: `Jan 23–25 · Tucson, AZ`. */
export const joinDetails = (parts) => parts.filter(Boolean).join(' · ');
