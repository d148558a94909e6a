// The purchase server on a stand-in for Stripe, which needs no keys and takes no money.
import { randomUUID } from 'node:crypto';
import { createServer } from '../server/createServer';
import { serve } from '../server/serve';
import { DemoGateway } from './purchases/DemoGateway';

const { DATABASE_URL, PORT = '8080' } = process.env;
const HOST = '127.0.0.1';
const PUBLIC_URL = `http://${HOST}:${PORT}`;

type OfCustomer = { Params: { customerId: string } };

async function main(): Promise<void> {
  if (!DATABASE_URL) {
    console.error('Set DATABASE_URL to a PostgreSQL database in which the server may make tables.');
    process.exit(1);
  }
  const gateway = new DemoGateway(PUBLIC_URL);
  const server = await createServer(
    { DATABASE_URL, PUBLIC_URL, ADDRESS_SECRET: randomUUID(), TRUSTED_PROXIES: 'loopback' },
    gateway,
  );

  server.get<OfCustomer>('/demo/pay/:customerId', async ({ params }, reply) => {
    const paidUrl = gateway.pay(params.customerId);
    return paidUrl ? reply.redirect(paidUrl) : 'This checkout is closed.';
  });
  server.get<OfCustomer>('/demo/cancel/:customerId', async ({ params }) => {
    gateway.cancel(params.customerId);
    return 'The subscription will not renew.';
  });
  await serve(server, HOST, Number(PORT));
}

void main();
