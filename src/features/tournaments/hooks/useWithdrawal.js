import { useConfirm } from '../../../components';

/** Every change of status to `withdrawn` first awaits `confirmWithdrawal(tournament)`. */
export function useWithdrawal() {
  const confirm = useConfirm();

  const confirmWithdrawal = (tournament) =>
    confirm({
      title: `Withdraw from ${tournament.name}?`,
      message: 'Its deadline reminders stop. Remember to tell the organizer too.',
      confirmLabel: 'Mark as withdrawn',
      isDestructive: true,
    });

  return { confirmWithdrawal };
}
