// The real server and gateway, with Stripe's library pointed at the stand-in.
import { createServer } from '../../server/createServer';
import { serve } from '../../server/serve';
import { StripeGateway } from '../../server/stripe/StripeGateway';
import { SECRET_KEY, WEBHOOK_SECRET } from './stripe/keys';

const settings = {
  DATABASE_URL: process.env.DATABASE_URL,
  PUBLIC_URL: 'https://store.invalid',
  ADDRESS_SECRET: 'a secret that every server of a test shares',
  TRUSTED_PROXIES: process.env.TRUSTED_PROXIES,
};

async function main() {
  const standIn = { host: '127.0.0.1', port: process.env.STRIPE_PORT, protocol: 'http' } as const;
  const gateway = new StripeGateway(SECRET_KEY, WEBHOOK_SECRET, standIn);
  process.send(await serve(await createServer(settings, gateway), '127.0.0.1', 0));
}

process.on('disconnect', () => process.exit());
void main();
