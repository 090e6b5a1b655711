import { useCallback, useState } from 'react';
import { generateId } from '../../../store';

/** Which previewed rows the user includes; see `isRowIncluded`. `id` changes with every change. */
export function useRowSelection(rows) {
  const [selection, setSelection] = useState({
    id: 'default',
    shouldSaveDuplicates: false,
    toggledRowNumbers: new Set(),
  });

  const toggleRow = useCallback((rowNumber) => {
    const id = generateId();
    setSelection((previous) => {
      const toggledRowNumbers = new Set(previous.toggledRowNumbers);
      if (!toggledRowNumbers.delete(rowNumber)) {
        toggledRowNumbers.add(rowNumber);
      }
      return { ...previous, id, toggledRowNumbers };
    });
  }, []);

  /** Applies to every duplicate, including those that were toggled singly. */
  function setShouldSaveDuplicates(shouldSaveDuplicates) {
    const toggledRowNumbers = new Set(selection.toggledRowNumbers);
    rows
      .filter((row) => row.status === 'duplicate')
      .forEach((row) => toggledRowNumbers.delete(row.rowNumber));
    setSelection({ id: generateId(), shouldSaveDuplicates, toggledRowNumbers });
  }

  return { selection, toggleRow, setShouldSaveDuplicates };
}
