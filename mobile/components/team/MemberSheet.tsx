import { STAFF_ROLES } from '@dental/core/accounts';
import type { TeamMember } from '@dental/core/api/team';
import { formatIdentifier, parseIdentifier } from '@dental/core/identifier';
import { leftToRight } from '@dental/core/language';
import { useState, type ReactElement } from 'react';
import { IdentifierField } from '@/components/account/IdentifierField';
import { RoleChoices } from '@/components/account/RoleChoices';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { useGrantRole, useTeam, useWithdrawRole } from '@/data/team';
import { useLocale } from '@/i18n/use-locale';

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
  const members = useTeam().data?.members ?? [];
  const grant = useGrantRole();
  const withdraw = useWithdrawRole();
  const error = grant.error ?? withdraw.error;

  function finish(message: string): void {
    onClose();
    showToast(message);
  }

  function confirm(question: 'demote' | 'remove', { name, identifier }: TeamMember): Promise<boolean> {
    return ask({
      title: t(`team.${question}Question`, { name: name || leftToRight(formatIdentifier(identifier)) }),
      message: t(`team.${question}Effect`),
      confirmLabel: t(`team.${question}Confirm`),
      destructive: true,
    });
  }

  async function save(): Promise<void> {
    const identifier = parseIdentifier(typed);
    setInvalid(!identifier);
    withdraw.reset();
    if (!identifier) return;
    // Adding a number that is already a manager's changes that manager too.
    const known = members.find((one) => one.identifier === identifier);
    if (known?.role === 'manager' && role !== 'manager' && !(await confirm('demote', known))) return;
    grant.mutate({ body: { identifier, role } }, { onSuccess: () => finish(t('team.saved')) });
  }

  async function remove(leaver: TeamMember): Promise<void> {
    if (!(await confirm('remove', leaver))) return;
    grant.reset();
    withdraw.mutate({ params: { id: leaver.id } }, { onSuccess: () => finish(t('team.removed')) });
  }

  const title = member ? member.name || leftToRight(formatIdentifier(member.identifier)) : t('team.add');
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
      {member && (
        <Button
          look="dangerLink"
          label={t('team.remove')}
          busy={withdraw.isPending}
          onPress={() => remove(member)}
        />
      )}
    </Sheet>
  );
}
