import type { Answer } from '@dental/core/api/contract';
import type { Bilingual, Language } from '@dental/core/language';
import { isSmsCeilingReached } from '../auth/sms-ceiling';
import type { Context } from '../context';
import { readUpkeep } from '../db/upkeep';

type Alert = Answer<'GET /admin/alerts'>['alerts'][number];

const WORDINGS: Record<Alert['kind'], Bilingual> = {
  backup_failed: {
    en: 'The daily backup failed. Ask whoever runs the server to read its log and check the free space.',
    ar: 'فشل النسخ الاحتياطي اليومي. اطلب من مسؤول الخادم مراجعة السجل والمساحة المتاحة.',
  },
  clock_doubted: {
    en: 'The server’s date has jumped far ahead, so no-shows and messages are on hold. Have its clock checked.',
    ar: 'قفز تاريخ الخادم كثيرًا إلى الأمام، فتوقفت الرسائل وتسجيل عدم الحضور مؤقتًا. اطلب مراجعة ساعته.',
  },
  sms_ceiling: {
    en: 'Many codes went today to new numbers that never signed in, so new numbers get no SMS until midnight. Existing accounts still get theirs.',
    ar: 'أُرسلت اليوم رموز كثيرة لأرقام جديدة لم تسجّل الدخول، فلن تصل رسائل للأرقام الجديدة حتى منتصف الليل. الحسابات الحالية تصلها رموزها.',
  },
};

/** What is wrong with the shop that a manager would not otherwise see. */
export async function readAlerts({ db, clock, settings }: Context, language: Language): Promise<Alert[]> {
  const upkeep = await readUpkeep(db);
  const kinds: Alert['kind'][] = (['backup_failed', 'clock_doubted'] as const).filter(
    (kind) => kind in upkeep,
  );
  if (await isSmsCeilingReached(db, clock(), settings.UNUSED_SMS_PER_DAY)) kinds.push('sms_ceiling');
  return kinds.map((kind) => ({ kind, message: WORDINGS[kind][language] }));
}
