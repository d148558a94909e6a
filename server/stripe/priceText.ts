// Stripe counts in hundredths but for these, even where a currency has none, as with ISK and HUF.
const IN_WHOLE_UNITS = 'bif clp djf gnf jpy kmf krw mga pyg rwf vnd vuv xaf xof xpf'.split(' ');
const IN_THOUSANDTHS = 'bhd jod kwd omr tnd'.split(' ');

export function priceText(amount: number, currency: string): string {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.format(amount / partsPerUnit(currency));
}

function partsPerUnit(currency: string): number {
  if (IN_WHOLE_UNITS.includes(currency)) return 1;
  return IN_THOUSANDTHS.includes(currency) ? 1000 : 100;
}
