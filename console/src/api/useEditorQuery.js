import { useQuery } from '@tanstack/react-query';
import { useLogoutIfAccessDenied } from 'react-admin';

import { fetchJson } from './client';

export const useEditorQuery = (name, query, options) => {
  const signOutIfRefused = useLogoutIfAccessDenied();
  return useQuery({
    queryKey: ['editor', name, query],
    queryFn: () =>
      fetchJson(`/editor/${name}`, query).catch(async (error) => {
        await signOutIfRefused(error);
        throw error;
      }),
    ...options,
  });
};
