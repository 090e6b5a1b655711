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
  const handleConfirm = useEffectEvent((_event, date) => onConfirm(formatPickerValue(mode, date)));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getPickerProps = useEffectEvent(() =>
    toPickerProps({ mode, value, minimumDate, maximumDate }),
  );

  useEffect(() => {
    let isOpen = true;
    DateTimePickerAndroid.open({
      ...getPickerProps(),
      is24Hour: locale.is24HourClock(),
      onValueChange: handleConfirm,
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
