import { useController, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { parseAmount } from '../../../../server/src/domain/money.js';
import { Avatar, CheckRow, Field, ListRow, RowGroup } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { buildShares } from '../expenseSplit';
import { selectTournamentsById } from '../selectors';

/** Chooses the siblings who share the expense of `playerId`, and shows each share. */
export function SplitField({ control, playerId, players }) {
  const tournaments = useSelector(selectTournamentsById);
  const { field } = useController({ control, name: 'siblingIds' });
  const [amount, currency, tournamentId] = useWatch({
    control,
    name: ['amount', 'currency', 'tournamentId'],
  });
  const amountCents = parseAmount(amount).cents ?? 0;
  const shares = buildShares(
    { playerId, tournamentId, amountCents, currency },
    field.value,
    tournaments,
  );

  function renderPlayer({ id, name, colorIndex }) {
    const share = shares.find((candidate) => candidate.playerId === id);
    const rowProps = {
      title: name,
      subtitle:
        share && tournamentId ? (tournaments[share.tournamentId]?.name ?? 'No tournament') : null,
      value: share && formatMoney(share.amountCents, currency),
    };
    const otherIds = field.value.filter((siblingId) => siblingId !== id);
    return id === playerId ? (
      <ListRow
        key={id}
        leading={<Avatar name={name} colorIndex={colorIndex} size={26} />}
        {...rowProps}
      />
    ) : (
      <CheckRow
        key={id}
        isChecked={Boolean(share)}
        onChange={(isChecked) => field.onChange(isChecked ? [...otherIds, id] : otherIds)}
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
