export const SECRET_KEY = 'sk_test_standIn';
export const WEBHOOK_SECRET = 'whsec_standIn';
