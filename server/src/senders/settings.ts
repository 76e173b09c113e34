import { z } from 'zod';

export const senderVariables = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
};
