import type { Branch } from '@dental/core/api/branch';
import { toMoment } from '@dental/core/cairo';
import { formatDigits } from '@dental/core/digits';
import { leftToRight, type Language } from '@dental/core/language';
import { formatPrice } from '@dental/core/money';
import type { OrderRow } from '../db/tables/orders';
import { deadlineOf } from './view';
import type { Notice } from '../senders/code-sender';

function dayAndTime(instant: number, language: Language): string {
  const { date, time } = toMoment(instant);
  const day = `${Number(date.slice(8))}/${Number(date.slice(5, 7))}`;
  return formatDigits(`${day} ${language === 'ar' ? 'الساعة' : 'at'} ${time}`, language);
}

function readyNotice(order: OrderRow, branch: Branch, language: Language): Notice {
  const total = formatPrice(order.total, language);
  const deadline = dayAndTime(deadlineOf(order), language);
  if (language === 'en') {
    const subject = `Order ${order.code} is ready`;
    return {
      subject,
      text: `${subject} at ${branch.nameEn}. Bring ${total} in cash. We keep it until ${deadline}.`,
    };
  }
  const subject = `طلبك ${leftToRight(order.code)} جاهز`;
  return {
    subject,
    text: `${subject} في ${branch.nameAr}. المطلوب ${total} نقدًا. نحتفظ به حتى ${deadline}.`,
  };
}

function cancelledNotice(order: OrderRow, branch: Branch, language: Language): Notice {
  if (language === 'en') {
    const subject = `Order ${order.code} was cancelled`;
    return { subject, text: `${subject} by ${branch.nameEn}. Reason: ${order.cancelReason}` };
  }
  const subject = `تم إلغاء طلبك ${leftToRight(order.code)}`;
  return { subject, text: `${subject} من ${branch.nameAr}. السبب: ${order.cancelReason}` };
}

export const NOTICE_WORDING = { ready: readyNotice, cancelled: cancelledNotice };
