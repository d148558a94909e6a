/**
 * Where release builds find the purchase server, with no slash at the end. Set it before a release:
 * a name under `.invalid` never resolves.
 */
export const PURCHASE_SERVER_URL: `https://${string}` = 'https://purchases.lanterm.invalid';
