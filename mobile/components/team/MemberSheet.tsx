import { STAFF_ROLES } from '@dental/core/accounts';
import type { TeamMember } from '@dental/core/api/team';
import { formatIdentifier, parseIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { IdentifierField } from '@/components/account/IdentifierField';
import { RoleChoices } from '@/components/account/RoleChoices';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useGrantRole, useTeam, useWithdrawRole } from '@/data/team';
import { useLocale } from '@/i18n/use-locale';

interface Question {
  step: 'demote' | 'remove';
  about: TeamMember;
  onYes: () => void;
}

function nameOf({ name, identifier }: TeamMember): string {
  return name || leftToRight(formatIdentifier(identifier));
}

interface MemberSheetProps {
  /** Absent for a new member. */
  member?: TeamMember;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState(member?.identifier ?? '');
  const [role, setRole] = useState<(typeof STAFF_ROLES)[number]>(
    member?.role === 'manager' ? 'manager' : 'staff',
  );
  const [isInvalid, setInvalid] = useState(false);
  const [question, setQuestion] = useState<Question>();
  const members = useTeam().data?.members ?? [];
  const grant = useGrantRole();
  const withdraw = useWithdrawRole();
  const error = grant.error ?? withdraw.error;

  function finish(message: string): void {
    onClose();
    showToast(message);
  }

  function save(): void {
    const identifier = parseIdentifier(typed);
    setInvalid(!identifier);
    withdraw.reset();
    if (!identifier) return;
    const send = (): void =>
      grant.mutate({ body: { identifier, role } }, { onSuccess: () => finish(t('team.saved')) });
    // Adding a number that is already a manager's changes that manager too.
    const known = members.find((one) => one.identifier === identifier);
    if (known?.role === 'manager' && role !== 'manager')
      setQuestion({ step: 'demote', about: known, onYes: send });
    else send();
  }

  function remove(leaver: TeamMember): void {
    grant.reset();
    const onYes = (): void =>
      withdraw.mutate({ params: { id: leaver.id } }, { onSuccess: () => finish(t('team.removed')) });
    setQuestion({ step: 'remove', about: leaver, onYes });
  }

  // Asked in the sheet itself, since iOS shows no dialog over one.
  if (question)
    return (
      <Sheet title={t(`team.${question.step}Question`, { name: nameOf(question.about) })} onClose={onClose}>
        <Text tone="muted">{t(`team.${question.step}Effect`)}</Text>
        {error && <Notice kind="error" message={error.message} />}
        <Button
          look="danger"
          label={t(`team.${question.step}Confirm`)}
          busy={grant.isPending || withdraw.isPending}
          onPress={question.onYes}
        />
        <Button look="outline" label={t('common.cancel')} onPress={onClose} />
      </Sheet>
    );

  const title = member ? nameOf(member) : t('team.add');
  return (
    <Sheet title={title} onClose={onClose}>
      {!member && (
        <IdentifierField
          autoComplete="off"
          value={typed}
          onChangeText={setTyped}
          hint={t('team.addHint')}
          error={isInvalid && t('account.identifierInvalid')}
        />
      )}
      <RoleChoices
        label={t('team.role')}
        hint={t(`team.${role}May`)}
        roles={STAFF_ROLES}
        selected={role}
        onSelect={setRole}
      />
      {error && <Notice kind="error" message={error.message} />}
      <Button label={t('common.save')} busy={grant.isPending} onPress={save} />
      {member && <Button look="dangerLink" label={t('team.remove')} onPress={() => remove(member)} />}
    </Sheet>
  );
}
