import { useSelector } from 'react-redux';
import { useSaveWrites } from '../../../hooks/useSaveWrites';
import { buildUpdate, selectAccount } from '../../../store';

/** @param {'user' | 'family'} scope */
export function useSaveSetting(scope) {
  const { id } = useSelector(selectAccount)[scope];
  const saveWrites = useSaveWrites();
  return (fields) => saveWrites([buildUpdate(scope, id, fields)]);
}
