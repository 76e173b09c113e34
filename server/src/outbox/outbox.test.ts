import { DAY } from '@dental/core/duration';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openBranch, TestBranch } from '../../test/branch';
import { Client } from '../../test/client';
import { statusOf } from '../../test/counter';
import { startMailServer } from '../../test/gateways';
import { openRunningBranch, startBuiltServer } from '../../test/running-branch';
import { change } from '../db/change';
import { LEASE, queueMessages, sendDue } from './outbox';

const NOTICE = { subject: 'Hello', text: 'Hello' };

async function oneOwed() {
  const branch = await openBranch({ LOG_LEVEL: 'silent' });
  const student = await branch.signIn();
  const queue = () =>
    change(branch.context, null, (current) =>
      queueMessages(current, [{ userId: student.profile.id, kind: 'hello', about: 'nothing' }]),
    );
  await queue();
  const sendNotice = vi.spyOn(branch.context.sender, 'sendNotice');
  return { branch, student, queue, sendNotice, send: () => sendDue(branch.context, async () => NOTICE) };
}

test('a message that is being sent is left alone, and one queued meanwhile is not lost', async () => {
  const { queue, sendNotice, send } = await oneOwed();
  sendNotice.mockImplementationOnce(async () => {
    await send();
    expect(sendNotice).toHaveBeenCalledTimes(1);
    await queue();
  });
  for (const expected of [1, 2, 2]) {
    await send();
    expect(sendNotice).toHaveBeenCalledTimes(expected);
  }
});

test('the purge removes a person’s unsent messages', async () => {
  const { branch, student } = await oneOwed();
  const { db } = branch.context;
  await student.call('DELETE /me');
  await db.updateTable('outbox').set({ dueAt: Number.MAX_SAFE_INTEGER }).execute();
  branch.now += 30 * DAY;
  await branch.close();
  const { DATA_DIR, DATABASE_URL } = branch.context.settings;
  await branch.start({ DATA_DIR, DATABASE_URL });

  expect(await branch.context.db.selectFrom('outbox').selectAll().execute()).toEqual([]);
});

test('kill -9 in the middle of a send, and the message still arrives, once', async () => {
  const gateway = await startMailServer();
  gateway.behaviour = 'hang';
  const { environment, server, manager, tokens, kitOrder } = await openRunningBranch(1);
  const order = await new Client(server.url, tokens[0]).call('POST /orders', kitOrder());
  await server.stop();
  const sending = await startBuiltServer({
    ...environment,
    SMTP_URL: `smtp://shop:secret@${gateway.host}`,
  });
  for (const status of ['preparing', 'ready'] as const)
    await new Client(sending.url, manager.token).call('PATCH /orders/:id/status', statusOf(order, status));
  await vi.waitUntil(() => gateway.received.length === 1, 10_000);
  await sending.stop('SIGKILL');

  const restarted = new TestBranch();
  restarted.now = Date.now() + LEASE;
  await restarted.start(environment);
  onTestFinished(() => restarted.close());
  await restarted.context.background.finished();
  expect(restarted.printed).toEqual([expect.stringContaining(order.code)]);
  expect(await restarted.context.db.selectFrom('outbox').selectAll().execute()).toEqual([]);
});
