import { formatDigits } from '@dental/core/digits';
import type { Bilingual, Language } from '@dental/core/language';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { fieldName } from './field-names';
import { Refusal } from './refusal';

type Issue = z.core.$ZodIssue;

const MOST_FIELDS_NAMED = 5;

const NOT_VALID: Bilingual = { en: 'not valid', ar: 'القيمة غير صحيحة' };
const REQUIRED: Bilingual = { en: 'required', ar: 'هذا الحقل مطلوب' };
const WHOLE_NUMBER: Bilingual = { en: 'must be a whole number', ar: 'اكتب عددًا صحيحًا' };
const AT_MOST: Record<string, Bilingual> = {
  string: { en: 'at most # characters', ar: 'أقصى عدد للحروف #' },
  other: { en: 'at most #', ar: 'الحد الأقصى #' },
};
const AT_LEAST: Record<string, Bilingual> = {
  string: { en: 'at least # characters', ar: 'أقل عدد للحروف #' },
  other: { en: 'at least #', ar: 'الحد الأدنى #' },
};

function ruleBrokenBy(issue: Issue, language: Language): string {
  const bound = (wordings: typeof AT_MOST, origin: string, limit: number | bigint): string =>
    (wordings[origin] ?? wordings.other ?? NOT_VALID)[language].replace(
      '#',
      formatDigits(Number(limit), language),
    );
  switch (issue.code) {
    case 'too_big':
      return bound(AT_MOST, issue.origin, issue.maximum);
    case 'too_small':
      if (issue.origin === 'string' && issue.minimum === 1) return REQUIRED[language];
      return bound(AT_LEAST, issue.origin, issue.minimum);
    case 'invalid_value':
      return `${language === 'ar' ? 'اختر من' : 'one of'} ${issue.values.slice(0, 10).join(', ')}`;
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return REQUIRED[language];
      return (issue.expected === 'int' ? WHOLE_NUMBER : NOT_VALID)[language];
    default:
      return NOT_VALID[language];
  }
}

/** Of a union's alternatives, the one that the input came closest to says best what is wrong. */
function withoutUnions(issue: Issue): Issue[] {
  if (issue.code !== 'invalid_union') return [issue];
  const [closest] = issue.errors.toSorted((a, b) => a.length - b.length);
  const inner = closest?.flatMap(withoutUnions) ?? [issue];
  return inner.map((found) => (found === issue ? issue : { ...found, path: [...issue.path, ...found.path] }));
}

/** Names each field as the user knows it, with the rule that it broke. `fields` holds the paths, for programs. */
function invalidInput(issues: Issue[], part: string): Refusal {
  const issueByPath = new Map<string, Issue>();
  for (const issue of issues.slice(0, 100).flatMap(withoutUnions)) {
    const path = issue.path.join('/') || part;
    if (issueByPath.size < MOST_FIELDS_NAMED && !issueByPath.has(path)) issueByPath.set(path, issue);
  }
  const inWords = (language: Language): string => {
    const sentences = [...issueByPath.values()].map((issue) => {
      const field = issue.path.findLast((step) => typeof step === 'string') ?? 'body';
      return `${fieldName(field)[language]}: ${ruleBrokenBy(issue, language)}.`;
    });
    return [...new Set(sentences)].join(' ');
  };
  const wording = { en: inWords('en'), ar: inWords('ar') };
  return new Refusal('invalid_input', wording, { fields: [...issueByPath.keys()] });
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (input) => {
    const { data, error } = schema.safeParse(input, { reportInput: true });
    return error ? { error: invalidInput(error.issues, httpPart) } : { value: data };
  };
