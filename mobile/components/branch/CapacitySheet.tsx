import {
  capacity as capacitySchema,
  MAX_SLOT_CAPACITY,
  type Branch,
  type Slot,
} from '@dental/core/api/branch';
import { parseWholeNumber } from '@dental/core/digits';
import { useState, type ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { useLocale } from '@/i18n/use-locale';
import { ChangeSheet } from './ChangeSheet';

interface CapacitySheetProps {
  branch: Branch;
  /** Absent for the capacity of every slot that has none of its own. */
  slot?: Slot;
  onClose: () => void;
}

export function CapacitySheet({ branch, slot, onClose }: CapacitySheetProps): ReactElement {
  const { t, number, slot: slotName } = useLocale();
  const [typed, setTyped] = useState(number(slot?.capacity ?? branch.slotCapacity));
  const capacity = capacitySchema.safeParse(parseWholeNumber(typed)).data;
  // A slot that is given the usual number goes on following it.
  const change = slot
    ? { slot, capacity: capacity === branch.slotCapacity ? null : (capacity ?? null) }
    : { branch: { slotCapacity: capacity } };
  return (
    <ChangeSheet
      typed={capacity ?? typed}
      title={slot ? slotName(slot) : t('branch.usualCapacity')}
      change={capacity === undefined ? null : change}
      removal={
        slot && {
          label: t('branch.useUsual', { capacity: branch.slotCapacity }),
          change: { slot, capacity: null },
        }
      }
      onClose={onClose}
    >
      {(showsFaults) => (
        <Field
          label={t('branch.ordersPerSlot')}
          value={typed}
          onChangeText={setTyped}
          inputMode="numeric"
          selectTextOnFocus
          hint={t('branch.zeroCloses')}
          error={
            showsFaults && capacity === undefined && t('branch.notACapacity', { most: MAX_SLOT_CAPACITY })
          }
        />
      )}
    </ChangeSheet>
  );
}
