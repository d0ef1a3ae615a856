import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import { useToast } from '../../../shared/ui';

/** Returns a function that has the invitation e-mailed again. It changes no data, so it skips the outbox. */
export function useInvitationResend(memberId: string): () => void {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const toast = useToast();

  const resendInvitation = async (): Promise<void> => {
    await api.sendRequest('POST', `/members/${memberId}/resend-invitation`);
    toast.showSuccess(t('members.invite.resent'));
  };
  return () => void resendInvitation().catch(toast.showError);
}
