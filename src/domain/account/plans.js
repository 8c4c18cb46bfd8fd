const MONTHS_PER_YEAR = 12;

/** Rounded down, so the offer never claims more than it gives. */
export function getAnnualSavingPercent({ monthly, annual }) {
  const ratio = annual.price / (monthly.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.floor(Number((100 - ratio * 100).toFixed(6))));
}

export const formatPricePerMonth = annual =>
  new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: annual.currencyCode,
  }).format(annual.price / MONTHS_PER_YEAR);
