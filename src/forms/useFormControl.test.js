import { act, renderHook } from '@testing-library/react-native';
import { useFormControl } from './useFormControl';

const accept = (values) => ({ values, errors: {} });
const reject = () => ({ values: {}, errors: { name: { message: 'Enter a name' } } });
const options = { defaultValues: { name: '' }, resolver: accept };

it('renders its caller once on mount', () => {
  const useForm = jest.fn(() => useFormControl(options));

  renderHook(useForm);

  expect(useForm).toHaveBeenCalledTimes(1);
});

it('is dirty only while a value differs from its default', () => {
  const { result } = renderHook(useFormControl, { initialProps: options });

  act(() => result.current.setValue('name', 'Maya', { shouldDirty: true }));
  expect(result.current.formState.isDirty).toBe(true);

  act(() => result.current.setValue('name', '', { shouldDirty: true }));
  expect(result.current.formState.isDirty).toBe(false);
});

it('validates with the resolver of the latest render', async () => {
  const { result, rerender } = renderHook(useFormControl, { initialProps: options });
  rerender({ ...options, resolver: reject });

  await act(() => result.current.trigger());

  expect(result.current.getFieldState('name').error.message).toBe('Enter a name');
});

it('is submitted after a save that validation refused', async () => {
  const { result } = renderHook(useFormControl, { initialProps: { ...options, resolver: reject } });

  await act(() => result.current.handleSubmit(jest.fn())());

  expect(result.current.formState.isSubmitted).toBe(true);
});
