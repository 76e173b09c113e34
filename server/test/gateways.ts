import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** What a gateway does with a message. Refusing, it quotes the message back, as real ones may. */
type Behaviour = 'accept' | 'refuse' | 'hang' | 'redirect';

export interface Gateway<Message> {
  host: string;
  behaviour: Behaviour;
  received: Message[];
  /** An SMS gateway's body, in place of the quoted request. */
  answer?: string;
}

async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

type SmsRequest = Pick<IncomingMessage, 'method' | 'headers'> & { url: URL; body: string };

export async function startSmsGateway(): Promise<Gateway<SmsRequest>> {
  const gateway: Gateway<SmsRequest> = { host: '', behaviour: 'accept', received: [] };
  const server = createServer(async (request, response) => {
    const { method, headers, url = '' } = request;
    gateway.received.push({
      method,
      headers,
      url: new URL(url, `http://${gateway.host}`),
      body: await text(request),
    });
    if (gateway.behaviour === 'hang') return;
    response
      .writeHead({ accept: 202, refuse: 500, redirect: 307 }[gateway.behaviour], { location: '/moved' })
      .end(gateway.answer ?? url);
  });
  gateway.host = await listenOnLoopback(server);
  onTestFinished(() => server.close().closeAllConnections());
  return gateway;
}

interface Mail {
  login: unknown;
  recipients: string[];
  source: string;
}

/** Given a certificate, it takes a password only over TLS. */
export async function startMailServer(tls?: {
  key: Buffer;
  cert: Buffer;
  secure: boolean;
}): Promise<Gateway<Mail>> {
  const gateway: Gateway<Mail> = { host: '', behaviour: 'accept', received: [] };
  const smtp = new SMTPServer({
    ...(tls ?? { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }),
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) => done(null, { user: `${username} ${password}` }),
    onData: async (stream, { user, envelope }, done) => {
      const source = await text(stream);
      gateway.received.push({
        login: user,
        recipients: envelope.rcptTo.map(({ address }) => address),
        source,
      });
      if (gateway.behaviour !== 'hang') done(gateway.behaviour === 'accept' ? null : new Error(source));
    },
  });
  // A client that gives up resets its connection.
  smtp.on('error', () => undefined);
  gateway.host = await listenOnLoopback(smtp.server);
  onTestFinished(() => new Promise<void>((closed) => smtp.close(closed)));
  return gateway;
}
