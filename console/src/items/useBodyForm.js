import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form without default values. react-hook-form fills an absent field from the default at the same
 * path, which after a move or a removal belongs to another list entry.
 */
export const useBodyForm = (initialBody) => {
  const form = useForm({ defaultValues: initialBody });
  const { reset } = form;
  useEffect(() => reset({}, { keepValues: true }), [reset]);
  return { form, replaceBody: (body) => reset(body, { keepDefaultValues: true }) };
};
