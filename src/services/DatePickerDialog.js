import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { locale } from './locale';
import { formatPickerValue, toPickerProps } from './pickerValues';

/**
 * Android's system dialog. Opening it again resets the selection, so it opens once per mode, and
 * effect events give it the latest callbacks.
 *
 * @param {import('./types').DatePickerProps} props
 */
export function DatePickerDialog({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const handleConfirm = useEffectEvent((selection) => onConfirm(selection));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getPickerProps = useEffectEvent(() =>
    toPickerProps({ mode, value, minimumDate, maximumDate }, locale.getTimezone()),
  );

  useEffect(() => {
    let isOpen = true;
    const pickerProps = getPickerProps();
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: locale.is24HourClock(),
      onValueChange: (_event, date) => handleConfirm(formatPickerValue(pickerProps, date)),
      // The cleanup's own dismissal is not the user's.
      onDismiss: () => isOpen && handleDismiss(),
      onError: handleDismiss,
    });
    return () => {
      isOpen = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
