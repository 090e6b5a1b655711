import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { showToast } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { buildEntryItemWrites, listEntryFees } from '../entryRules';

/**
 * `enterTournament` saves the status together with the checklist's "Entry submitted", then calls
 * `offerFee`, which a form that saves its own writes calls itself.
 */
export function useEntry() {
  const store = useStore();
  const navigation = useNavigation();
  const saveWrites = useSaveWrites();

  function offerFee(tournamentId) {
    const hasFee = listEntryFees(store.getState(), tournamentId).some(
      ({ amountCents, refundCents }) => refundCents < amountCents,
    );
    const openForm = () =>
      navigation.navigate('ExpenseForm', {
        tournamentId,
        category: 'entry_fee',
        isOfferedFee: true,
      });
    showToast('Marked as entered', {
      action: hasFee ? undefined : { label: 'Log the fee', onPress: openForm },
    });
  }

  async function enterTournament(tournamentId, { isAlternate = false } = {}) {
    const writes = [
      buildUpdate('tournaments', tournamentId, { status: 'entered', isAlternate }),
      ...buildEntryItemWrites(store.getState(), tournamentId),
    ];
    if (await saveWrites(writes)) {
      offerFee(tournamentId);
    }
  }

  return { enterTournament, offerFee };
}
