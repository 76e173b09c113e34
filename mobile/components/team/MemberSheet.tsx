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
import { showToast } from '@/components/ui/toast';
import { useGrantRole, useWithdrawRole } from '@/data/team';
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
    if (identifier)
      grant.mutate({ body: { identifier, role } }, { onSuccess: () => finish(t('team.saved')) });
  }

  function remove(id: string): void {
    grant.reset();
    withdraw.mutate({ params: { id } }, { onSuccess: () => finish(t('team.removed')) });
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
          onPress={() => remove(member.id)}
        />
      )}
    </Sheet>
  );
}
