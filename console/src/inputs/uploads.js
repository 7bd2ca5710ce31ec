import { useIsMutating } from '@tanstack/react-query';

export const UPLOAD_MUTATION_KEY = ['media-upload'];

export const useIsUploading = () => useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
