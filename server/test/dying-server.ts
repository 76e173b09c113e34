// A server that is killed inside its first order, when all of it but the ledger has been written.
import { localSender } from '../src/senders/local-sender';
import { createServer } from '../src/server';
import { readSettings } from '../src/settings';

const settings = readSettings(process.env);
const { app } = await createServer({
  settings,
  sender: localSender(console.log),
  onQuery: ({ query }) => {
    if (query.sql.startsWith('insert into "stock" ')) process.kill(process.pid, 'SIGKILL');
  },
});
console.log(`running at ${await app.listen({ host: settings.HOST, port: settings.PORT })}/`);
