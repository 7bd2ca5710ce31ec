import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** `useMutation` whose `mutate` does nothing while a call is in flight, so a double tap sends one request. */
export const useExclusiveMutation = ({ mutationFn, ...options }) => {
  const isInFlight = useRef(false);
  const mutation = useMutation({
    ...options,
    mutationFn: async (variables) => {
      try {
        return await mutationFn(variables);
      } finally {
        isInFlight.current = false;
      }
    },
  });

  const mutate = (...parameters) => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    mutation.mutate(...parameters);
  };

  return { ...mutation, mutate };
};
