import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { SaveButton } from './SaveButton';
import { SheetScreen } from './Sheet';

/** `FormScreen` for a route that has `SHEET_SCREEN_OPTIONS`. */
export function FormSheet({ form, title, saveLabel, onSave, children }) {
  const navigation = useNavigation();
  return (
    <SheetScreen
      title={title}
      footer={<SaveButton label={saveLabel} onSave={onSave} />}
      onClose={() => navigation.goBack()}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </SheetScreen>
  );
}
