import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getPayerName, PAYERS } from '../../../../server/src/domain/sharedCosts';
import { Button, Pill, PillGroup, PillRow, TimezoneSheet } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { selectPlayers } from '../../../store';
import { useToday } from '../../../utils/clock';
import { formatClockTime, getDateParts, INITIAL_PICKER_TIME } from '../../../utils/dates';
import { getZoneName } from '../../../utils/timezoneNames';
import { useTimeFormat } from '../../../utils/useTimeFormat';
import { selectCostAgreement } from '../../expenses/selectors';

const YEAR_OFFSETS = [-3, -2, -1, 0, 1];
export const MONTH_OPTIONS = moment
  .monthsShort()
  .map((label, index) => ({ value: `${index + 1}`, label }));

export function YearAnswer(props) {
  const { year } = getDateParts(useToday());
  const years = YEAR_OFFSETS.map((offset) => String(year + offset));
  return <PillGroup {...props} options={years.map((value) => ({ value, label: value }))} />;
}

export function PayerAnswer(props) {
  const agreement = useSelector(selectCostAgreement);
  // The agreement is missing until a pull has brought it to this phone.
  const payers = agreement ? PAYERS : [];
  const options = payers.map((value) => ({ value, label: getPayerName(agreement, value) }));
  return <PillGroup {...props} options={[...options, { value: 'none', label: 'Neither' }]} />;
}

export function PlayerAnswer({ name: initialName, ...props }) {
  const navigation = useNavigation();
  const options = useSelector(selectPlayers).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <PillGroup {...props} options={[...options, { value: 'skip', label: 'Leave out' }]} />
      <Button
        label="Add a player"
        icon="plus"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('PlayerForm', { initialName, shouldGoBack: true })}
      />
    </>
  );
}

function PickerPill({ text, placeholder, ...pillProps }) {
  return (
    <PillRow>
      <Pill
        label={text ?? placeholder}
        isSelected={Boolean(text)}
        trailingIcon="chevron-down"
        {...pillProps}
      />
    </PillRow>
  );
}

export function TimeAnswer({ value, onChange }) {
  const { DatePicker } = useServices();
  const { is24Hour } = useTimeFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerPill
        icon="clock-outline"
        text={value ? formatClockTime(value, is24Hour) : null}
        placeholder="Choose a time"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <DatePicker
          mode="time"
          title="Deadline time"
          value={value ?? INITIAL_PICKER_TIME}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

export function ZoneAnswer({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerPill
        icon="earth"
        text={value ? getZoneName(value) : null}
        placeholder="Choose a time zone"
        onPress={() => setIsOpen(true)}
      />
      <TimezoneSheet
        isOpen={isOpen}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
