import { createServer } from './createServer';
import { serve } from './serve';
import { parseSettings } from './settings';
import { StripeGateway } from './stripe/StripeGateway';

async function main(): Promise<void> {
  const parsed = parseSettings(process.env);
  if (!parsed.ok) {
    console.error(`${parsed.problem}\nSee docs/server.md.`);
    process.exit(1);
  }
  const settings = parsed.value;
  const gateway = new StripeGateway(settings.STRIPE_SECRET_KEY, settings.STRIPE_WEBHOOK_SECRET);
  await serve(await createServer(settings, gateway), settings.HOST, settings.PORT);
}

void main();
