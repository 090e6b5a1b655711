import { useSelector } from 'react-redux';
import { getPayerName } from '../../../../server/src/domain/sharedCosts.js';
import { Banner } from '../../../components';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate } from '../../../store';
import { selectCostAgreement, selectLinkablePayer, selectUserId } from '../selectors';

/** Links the user to the payer that has no member, as when they joined after the set-up. */
export function PayerLinkOffer({ style }) {
  const saveWrites = useSaveWrites();
  const agreement = useSelector(selectCostAgreement);
  const userId = useSelector(selectUserId);
  const payer = useSelector(selectLinkablePayer);
  if (!payer) {
    return null;
  }
  const linkPayer = () =>
    saveWrites([buildUpdate('costAgreements', agreement.id, { [`${payer}PayerUserId`]: userId })]);
  return (
    <Banner
      icon="account-question-outline"
      message={`Are you ${getPayerName(agreement, payer)}? Then you won’t be asked who paid.`}
      action={{ label: 'That’s me', onPress: linkPayer }}
      style={style}
    />
  );
}
