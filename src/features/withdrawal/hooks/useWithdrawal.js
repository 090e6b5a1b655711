import { useState } from 'react';
import { Keyboard } from 'react-native';
import { WithdrawalSheet } from '../components/WithdrawalSheet';

/**
 * Every change of status to `withdrawn` first awaits `confirmWithdrawal(tournament)`, and is saved
 * by the caller when that resolves to true. The caller renders `withdrawalSheet`.
 */
export function useWithdrawal() {
  const [prompt, setPrompt] = useState(null);

  async function confirmWithdrawal(tournament) {
    Keyboard.dismiss();
    const isConfirmed = await new Promise((resolve) => setPrompt({ tournament, resolve }));
    setPrompt(null);
    return isConfirmed;
  }

  const withdrawalSheet = prompt ? (
    <WithdrawalSheet
      tournament={prompt.tournament}
      onConfirm={() => prompt.resolve(true)}
      onClose={() => prompt.resolve(false)}
    />
  ) : null;

  return { confirmWithdrawal, withdrawalSheet };
}
