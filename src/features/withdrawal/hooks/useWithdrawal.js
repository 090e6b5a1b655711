import { useState } from 'react';
import { Keyboard } from 'react-native';
import { WithdrawalSheet } from '../components/WithdrawalSheet';

/**
 * Every change of status to `withdrawn` goes through `confirmWithdrawal(tournament, writes)`. It
 * resolves with `writes` plus those of refunds and moved bookings, for the caller to save
 * together, or with null when the user declines. The caller renders `withdrawalSheet`.
 */
export function useWithdrawal() {
  const [prompt, setPrompt] = useState(null);

  async function confirmWithdrawal(tournament, writes) {
    Keyboard.dismiss();
    const sheetWrites = await new Promise((resolve) => setPrompt({ tournament, resolve }));
    setPrompt(null);
    return sheetWrites && [...writes, ...sheetWrites];
  }

  const withdrawalSheet = prompt ? (
    <WithdrawalSheet
      tournament={prompt.tournament}
      onConfirm={prompt.resolve}
      onClose={() => prompt.resolve(null)}
    />
  ) : null;

  return { confirmWithdrawal, withdrawalSheet };
}
