import { useState } from 'react';
import { Button, OptionSheet } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { useEntry } from '../../entry/hooks/useEntry';
import {
  DISPLAY_STATUSES,
  getDisplayStatus,
  toStatusFields,
} from '../../tournaments/displayStatus';
import { useWithdrawal } from '../../withdrawal/hooks/useWithdrawal';

const STATUS_OPTIONS = Object.entries(DISPLAY_STATUSES).map(([value, option]) => ({
  value,
  ...option,
}));

export function StatusButton({ tournament, style }) {
  const saveWrites = useSaveWrites();
  const { confirmWithdrawal, withdrawalSheet } = useWithdrawal();
  const { enterTournament } = useEntry();
  const [isOpen, setIsOpen] = useState(false);
  const currentStatus = getDisplayStatus(tournament);
  const { label } = DISPLAY_STATUSES[currentStatus];

  async function changeStatus(status) {
    if (status === currentStatus) {
      return;
    }
    const fields = toStatusFields(status);
    if (fields.status === 'entered' && tournament.status !== 'entered') {
      await enterTournament(tournament.id, fields);
      return;
    }
    const statusWrites = [buildUpdate('tournaments', tournament.id, fields)];
    const writes =
      status === 'withdrawn' ? await confirmWithdrawal(tournament, statusWrites) : statusWrites;
    if (writes) {
      await saveWrites(writes);
    }
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={label}
        aria-label={`Status, ${label}`}
        aria-expanded={isOpen}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <OptionSheet
        title="Status"
        isOpen={isOpen}
        options={STATUS_OPTIONS}
        value={currentStatus}
        onSelect={changeStatus}
        onClose={() => setIsOpen(false)}
      />
      {withdrawalSheet}
    </>
  );
}
