import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createRemoteKey } from '../../../shared/application/cacheKeys';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { useToast } from '../../../shared/ui';
import {
  deletePasskey,
  listPasskeys,
  type Passkey,
  registerPasskey,
} from '../infrastructure/passkeyApi';

const LIST_KEY = createRemoteKey(['passkeys']);
const REGISTRATION_KEY = ['passkeyRegistration'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useWorkspace();
  return useQuery({ queryKey: LIST_KEY, queryFn: () => listPasskeys(api) });
}

export function usePasskeyRegistration(): { isAdding: boolean; addPasskey: () => void } {
  const { t } = useTranslation();
  const services = useServices();
  const { api } = useWorkspace();
  const queryClient = useQueryClient();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationKey: REGISTRATION_KEY,
    mutationFn: () => registerPasskey(services, api),
    onSuccess: status => {
      if (status === 'completed') toast.showSuccess(t('passkeys.added'));
      if (status === 'alreadyRegistered') toast.showSuccess(t('passkeys.alreadyAdded'));
    },
    onError: toast.showError,
    // Also after an error: only the response may have been lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: LIST_KEY }),
  });
  return {
    isAdding: isPending,
    addPasskey: () => {
      if (queryClient.isMutating({ mutationKey: REGISTRATION_KEY }) === 0) mutate();
    },
  };
}

export function usePasskeyRemoval(passkeyId: string): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: () => deletePasskey(api, passkeyId),
    onSuccess: () => {
      queryClient.setQueryData<Passkey[]>(LIST_KEY, passkeys =>
        passkeys?.filter(({ id }) => id !== passkeyId),
      );
      toast.showSuccess(t('passkeys.removal.done'));
    },
    onError: toast.showError,
  });
}
