import { Platform } from 'react-native';
import { DatePickerDialog } from './DatePickerDialog';
import { DatePickerSheet } from './DatePickerSheet';

export const DatePicker = Platform.select({ android: DatePickerDialog, ios: DatePickerSheet });
