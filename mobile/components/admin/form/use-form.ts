import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';
import { useUnsavedQuestion } from '@/components/ui/use-unsaved-question';
import { goBack } from '@/components/ui/Band';
import { showToast } from '@/components/ui/toast';
import { warnBeforeClosing } from '@/device/closing-warning';
import { useLocale } from '@/i18n/use-locale';

export interface Form<Draft> {
  draft: Draft;
  change: (patch: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;
  /** Whether the field at a path such as "variants.0.sku" is wrong. False until `check` has been called. */
  isWrong: (path: string) => boolean;
  hasFaults: boolean;
  /** Says whether the draft may be sent, and marks its faults from now on. */
  check: () => boolean;
  /** Leaves without asking, after a save. */
  finish: (leave?: () => void) => void;
}

/** A draft held to the server's own schema. Leaving the screen with changes asks first. */
export function useForm<Draft extends object>(
  start: Draft,
  validate: (draft: Draft) => z.ZodSafeParseResult<unknown>,
  { isStartUnsaved = false } = {},
): Form<Draft> {
  const { t } = useLocale();
  const [initial] = useState(start);
  const [draft, setDraft] = useState(start);
  const [hasTried, setTried] = useState(false);
  const [saved, setSaved] = useState<{ leave: () => void }>();
  const isChanged = !saved && (isStartUnsaved || JSON.stringify(draft) !== JSON.stringify(initial));
  const faults = (hasTried && validate(draft).error?.issues.map(({ path }) => `${path.join('.')}.`)) || [];

  useEffect(() => (isChanged ? warnBeforeClosing() : undefined), [isChanged]);
  useUnsavedQuestion(isChanged);
  // Only after the render that lifts the question.
  useEffect(() => saved?.leave(), [saved]);

  return {
    draft,
    change: useCallback(
      (patch) => setDraft((old) => ({ ...old, ...(typeof patch === 'function' ? patch(old) : patch) })),
      [],
    ),
    isWrong: (path) => faults.some((fault) => fault.startsWith(`${path}.`)),
    hasFaults: faults.length > 0,
    check: () => {
      setTried(true);
      return validate(draft).success;
    },
    finish: (leave = goBack) => {
      showToast(t('admin.saved'));
      setSaved({ leave });
    },
  };
}
