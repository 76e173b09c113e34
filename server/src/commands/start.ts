import { Command } from 'commander';
import { chooseSender } from '../senders/choose-sender';
import { createServer } from '../server';
import { isLive, readSettings, type Settings } from '../settings';
import { STOP_SIGNALS } from '../stop-signals';
import { explainDamage } from './damage';

function explainListenError(error: NodeJS.ErrnoException, { HOST, PORT }: Settings): Error {
  if (error.code === 'EADDRINUSE')
    return new Error(`Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`);
  return new Error(`Cannot listen on ${HOST}:${PORT} (${error.code}). Check HOST and PORT.`);
}

export async function serve(settings: Settings): Promise<void> {
  // A log line that can't be written is dropped, since the branch must go on serving.
  process.stdout.on('error', () => undefined);
  const { app } = await createServer({ settings, sender: chooseSender(settings) }).catch((error) => {
    throw explainDamage(error, settings);
  });
  const address = await app.listen({ port: settings.PORT, host: settings.HOST }).catch(async (error) => {
    await app.close();
    throw explainListenError(error, settings);
  });
  // npm passes on the Ctrl-C that the terminal has already sent, so a second signal must not cut closing short.
  for (const signal of STOP_SIGNALS) process.on(signal, () => void app.close());
  console.log(`Dental Supplies is running at ${address}/app/ (API reference: ${address}/docs)`);
}

export const startCommand = new Command('start')
  .description('serve the API and the web app')
  .action(async () => {
    const settings = readSettings(process.env);
    await serve(settings);
    if (isLive(settings)) return;
    console.log('Sign in with any Egyptian mobile number, such as 01012345678. The code is printed here.');
    console.log('For the counter, run: npm run staff -- 01112345678 manager');
  });
