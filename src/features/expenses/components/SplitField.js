import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { parseAmount } from '../../../../server/src/domain/money.js';
import { Avatar, CheckRow, Field, ListRow, RowGroup } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { listShareTargets } from '../expenseSplit';
import { listShareAmounts } from '../purchase';
import { selectTournamentsById } from '../selectors';
import { SiblingTournamentButton } from './SiblingTournamentButton';

/** Chooses the siblings who share the expense and their tournaments, and shows each share. */
export function SplitField({ form, players, savedShares }) {
  const tournaments = useSelector(selectTournamentsById);
  const values = useWatch();
  const { playerId, currency, siblingIds, siblingTournamentIds } = values;
  const targets = listShareTargets(values, tournaments);
  const amountCents = parseAmount(values.amount).cents ?? 0;
  const amounts = listShareAmounts({ amountCents, currency }, { targets, savedShares });
  const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true });

  function renderPlayer(player) {
    const { id, name, colorIndex } = player;
    const index = targets.findIndex((target) => target.playerId === id);
    const target = targets[index];
    const rowProps = {
      title: target ? `${name} · ${formatMoney(amounts[index], currency)}` : name,
      subtitle: target && (tournaments[target.tournamentId]?.name ?? 'No tournament'),
    };
    if (id === playerId) {
      const avatar = <Avatar name={name} colorIndex={colorIndex} size={28} />;
      return <ListRow key={id} leading={avatar} {...rowProps} />;
    }
    const otherIds = siblingIds.filter((siblingId) => siblingId !== id);
    const tournamentButton = target && (
      <SiblingTournamentButton
        player={player}
        value={target.tournamentId}
        onChange={(tournamentId) =>
          setValue('siblingTournamentIds', { ...siblingTournamentIds, [id]: tournamentId })
        }
      />
    );
    return (
      <CheckRow
        key={id}
        isChecked={Boolean(target)}
        onChange={(isChecked) => setValue('siblingIds', isChecked ? [...otherIds, id] : otherIds)}
        action={tournamentButton}
        {...rowProps}
      />
    );
  }

  return (
    <Field label="Split evenly">
      <RowGroup>{players.map(renderPlayer)}</RowGroup>
    </Field>
  );
}
