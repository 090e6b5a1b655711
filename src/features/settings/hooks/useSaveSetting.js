import { useSelector } from 'react-redux';
import { buildUpdate, selectAccount } from '../../../store';
import { useSaveWrites } from '../../sync/hooks/useSaveWrites';

/** @param {'user' | 'family'} scope */
export function useSaveSetting(scope) {
  const { id } = useSelector(selectAccount)[scope];
  const saveWrites = useSaveWrites();
  return (fields) => saveWrites([buildUpdate(scope, id, fields)]);
}
