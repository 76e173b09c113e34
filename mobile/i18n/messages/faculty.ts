import { defineMessages } from '../define';

export const faculty = defineMessages(
  {
    title: 'Faculty',
    question: 'Which faculty are you at?',
    why: 'Each has its own kit for your year. You can change this in Profile.',
    other: 'Another faculty',
  },
  {
    title: 'الكلية',
    question: 'في أي كلية تدرس؟',
    why: 'لكل كلية شنطتها الخاصة لسنتك. يمكنك تغيير اختيارك من حسابك.',
    other: 'كلية أخرى',
  },
);
