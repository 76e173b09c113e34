import { Command } from 'commander';
import { chooseSender } from '../senders/choose-sender';
import { createServer } from '../server';
import { isProduction, readSettings, type Settings } from '../settings';

export async function serve(settings: Settings): Promise<void> {
  const { app } = await createServer({ settings, sender: chooseSender(settings) });
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());

  console.log(`Dental Supplies is running at ${address}/app/ (API reference: ${address}/docs)`);
  if (isProduction(settings)) return;
  console.log('Sign in with any Egyptian mobile number, such as 01012345678. The code is printed here.');
  console.log('For the counter, run: npm run staff -- 01112345678 manager');
}

export const startCommand = new Command('start')
  .description('serve the API and the web app')
  .action(() => serve(readSettings(process.env)));
