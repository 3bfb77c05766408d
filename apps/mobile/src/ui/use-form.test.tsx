import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useForm } from './use-form';

it('submits and keeps what was typed since the last render', async () => {
  const [onSubmit, onEdit] = [jest.fn(async () => undefined), jest.fn()];
  const schema = z.object({ name: z.string(), note: z.string() });
  const { result } = renderHook(() => useForm({ schema, initial: { name: '', note: '' }, onSubmit, onEdit }));
  act(() => result.current.field('note').onChange('Fixe'));
  const { field, submit } = result.current;
  await act(async () => {
    field('note').onChange('Fixed');
    field('name').onChange('Ada');
    submit();
  });
  const typed = { name: 'Ada', note: 'Fixed' };
  expect(onEdit).toHaveBeenLastCalledWith(typed);
  expect(onSubmit).toHaveBeenCalledWith(typed, { typed, version: 0 });
  expect(result.current.dirty).toBe(false);
});
