import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_LENGTHS } from '../../../api/generated/constants';
import { Text, TextField } from '../../../components';
import { spacing } from '../../../theme';
import { AgeWarning } from '../../tournaments/components/AgeWarning';

/** `lastDivision` is the default that a new tournament took from the player's last one. */
export function DivisionField({ playerId, lastDivision }) {
  const [circuit, division, startDate] = useWatch({ name: ['circuit', 'division', 'startDate'] });
  const note = (
    <Text variant="secondary" maxFontSizeMultiplier={1.3} style={styles.note}>
      As last time
    </Text>
  );
  return (
    <>
      <TextField
        name="division"
        label="Division"
        placeholder="Like Girls 14 singles"
        maxLength={MAX_LENGTHS.Tournament.division}
        trailing={division && division === lastDivision ? note : null}
      />
      <AgeWarning tournament={{ playerId, circuit, division, startDate }} />
    </>
  );
}

const styles = StyleSheet.create({ note: { marginRight: spacing.md + 2 } });
