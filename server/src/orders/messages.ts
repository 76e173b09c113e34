import type { OrderEvent } from '@dental/core/api/orders';
import type { Language } from '@dental/core/language';
import { isOpen } from '@dental/core/orders/status';
import type { Change } from '../db/change';
import type { OrderRow } from '../db/tables/orders';
import { queueMessages } from '../outbox/outbox';
import type { Words } from './message-words';

/** What happens to an order: the events of its history, and two that are told apart only here. */
export type Happening = OrderEvent['kind'] | 'declined' | 'hours_changed';
export type Standing = Pick<OrderRow, 'status' | 'readyAt' | 'cancelReason'> & { slotClosed?: boolean };

interface OrderMessage {
  events: Happening[];
  /** Checked when the event happens, and again before each attempt to send. */
  condition: (order: Standing) => boolean;
  /** The subject, and what follows it in the text. */
  wording: Record<Language, (words: Words) => [string, string]>;
}

/** Every message that a customer gets about an order. The keys are stored in the outbox. */
export const ORDER_MESSAGES: Record<string, OrderMessage> = {
  ready: {
    events: ['ready'],
    condition: ({ status }) => status === 'ready',
    wording: {
      en: ({ code, branch, amendments, total, collectBy }) => [
        `Order ${code} is ready`,
        ` at ${branch}. ${amendments}Bring ${total} in cash. We keep it until ${collectBy}.`,
      ],
      ar: ({ code, branch, amendments, total, collectBy }) => [
        `طلبك ${code} جاهز`,
        ` في ${branch}. ${amendments}المطلوب ${total} نقدًا. نحتفظ به حتى ${collectBy}.`,
      ],
    },
  },
  not_ready: {
    events: ['preparing'],
    condition: ({ status, readyAt }) => status === 'preparing' && readyAt !== null,
    wording: {
      en: ({ code }) => [`Order ${code} is not ready after all`, '. We will tell you when it is.'],
      ar: ({ code }) => [`طلبك ${code} لم يجهز بعد`, '. نعتذر، وسنبلغك عندما يجهز.'],
    },
  },
  // Changes made before Ready are told in that message.
  changed: {
    events: ['changed', 'short'],
    condition: ({ status }) => status === 'ready',
    wording: {
      en: ({ code, amendments, total }) => [
        `Order ${code} has changed`,
        `. ${amendments}The total is now ${total}.`,
      ],
      ar: ({ code, amendments, total }) => [`تغيّر طلبك ${code}`, `. ${amendments}أصبح الإجمالي ${total}.`],
    },
  },
  moved: {
    events: ['rescheduled'],
    condition: ({ status }) => isOpen(status),
    wording: {
      en: ({ code, branch, slot }) => [`Order ${code} has a new time`, `: ${slot}, at ${branch}.`],
      ar: ({ code, branch, slot }) => [`موعد جديد لطلبك ${code}`, `: ${slot} في ${branch}.`],
    },
  },
  slot_closed: {
    events: ['hours_changed'],
    condition: ({ status, slotClosed }) => isOpen(status) && slotClosed === true,
    wording: {
      en: ({ code, branch, slot, collectBy }) => [
        `Choose another time for order ${code}`,
        ` in the app. ${branch} is closed on ${slot}. We keep your order until ${collectBy}.`,
      ],
      ar: ({ code, branch, slot, collectBy }) => [
        `اختر موعدًا آخر لطلبك ${code}`,
        ` من التطبيق. ${branch} مغلق يوم ${slot}. نحتفظ بطلبك حتى ${collectBy}.`,
      ],
    },
  },
  new_deadline: {
    events: ['hours_changed'],
    condition: ({ status, slotClosed }) => status === 'ready' && slotClosed === false,
    wording: {
      en: ({ code, branch, collectBy }) => [
        `We keep order ${code} until ${collectBy}`,
        `. The opening hours of ${branch} have changed.`,
      ],
      ar: ({ code, branch, collectBy }) => [
        `نحتفظ بطلبك ${code} حتى ${collectBy}`,
        `. تغيّرت مواعيد عمل ${branch}.`,
      ],
    },
  },
  cancelled: {
    events: ['cancelled'],
    condition: ({ cancelReason }) => cancelReason !== null,
    wording: {
      en: ({ code, branch, reason }) => [`Order ${code} was cancelled`, ` by ${branch}. Reason: ${reason}`],
      ar: ({ code, branch, reason }) => [`تم إلغاء طلبك ${code}`, ` من ${branch}. السبب: ${reason}`],
    },
  },
};

/** Queues what the table owes these orders' customers for an event. Nobody is told of what they did themselves. */
export async function tellCustomers(
  change: Change,
  event: Happening,
  orders: (Pick<OrderRow, 'id' | 'userId'> & Standing)[],
): Promise<void> {
  const owed = Object.entries(ORDER_MESSAGES)
    .filter(([, { events }]) => events.includes(event))
    .flatMap(([kind, { condition }]) =>
      orders
        .filter(condition)
        .flatMap(({ id, userId }) =>
          userId && userId !== change.actorId ? { userId, kind, about: id } : [],
        ),
    );
  await queueMessages(change, owed);
}
