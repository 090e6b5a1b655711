import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CIRCUIT_LABELS, CIRCUIT_LEVELS } from '../../../../server/src/domain/circuits.js';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Field, PillGroup, TextField } from '../../../components';
import { toOptions } from '../../../utils/toOptions';
import { setFormValues } from '../draftValues';

const CIRCUIT_OPTIONS = toOptions(CIRCUIT_LABELS);

function LevelPills({ levels }) {
  const { value, onChange } = useController({ name: 'level' }).field;
  // An imported level can be outside the circuit's set.
  const shownLevels = value && !levels.includes(value) ? [...levels, value] : levels;
  return (
    <PillGroup
      label="Level"
      options={shownLevels.map((level) => ({ value: level, label: level }))}
      value={value}
      onChange={(level) => onChange(level === value ? '' : level)}
    />
  );
}

/** Both are optional, so a tap on the chosen pill clears it. */
export function CircuitFields({ form }) {
  const circuit = useWatch({ name: 'circuit' });
  const [hasInitialLevel] = useState(() => Boolean(form.getValues('level')));
  const levels = CIRCUIT_LEVELS[circuit];

  const selectCircuit = (newCircuit) =>
    setFormValues(form, { circuit: newCircuit === circuit ? null : newCircuit, level: '' });

  return (
    <Field label="Circuit and level">
      <View>
        <PillGroup
          label="Circuit"
          options={CIRCUIT_OPTIONS}
          value={circuit}
          onChange={selectCircuit}
        />
        {levels ? <LevelPills levels={levels} /> : null}
      </View>
      {!levels && (circuit || hasInitialLevel) ? (
        <TextField
          name="level"
          aria-label="Level"
          placeholder="Level, if it has one"
          maxLength={MAX_LENGTHS.Tournament.level}
        />
      ) : null}
    </Field>
  );
}
