import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { deleteDraft } from '../../../shared/infrastructure/database/draftStore';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { Banner } from '../../../shared/ui';
import { LocalCopyLayout } from '../components/LocalCopyLayout';
import { MissingCopyLayout } from '../components/MissingCopyLayout';
import { getDraftLabel } from '../domain/labels';
import { useCopyDeletion } from '../hooks/useCopyDeletion';
import { findBlockedDraft } from '../infrastructure/blockedDrafts';

export function BlockedDraftScreen({ route }: MainScreenProps<'BlockedDraft'>): ReactElement {
  const { t } = useTranslation();
  const { kind, draftId } = route.params;
  const discardDraft = useCopyDeletion(database => deleteDraft(database, kind, draftId));
  const query = useLocalQuery(['blockedDraft', kind, draftId], database =>
    findBlockedDraft(database, kind, draftId),
  );
  const draft = query.data;

  if (!draft) {
    return (
      <MissingCopyLayout
        query={query}
        title={t('profile.draft.unblockedTitle')}
        hint={t('profile.draft.unblockedHint')}
      />
    );
  }
  return (
    <LocalCopyLayout
      projectId={draft.projectId}
      label={getDraftLabel(draft)}
      title={draft.title || getDraftLabel(draft)}
      savedAt={draft.updatedAt}
      notice={
        <Banner
          icon={Lock}
          tone="amber"
          title={t(`profile.draft.causes.${draft.blocker}`)}
          message={t('profile.draft.advice')}
        />
      }
      text={draft.text}
      files={draft.files}
      onDiscard={discardDraft}
    />
  );
}
