import CloudOff from 'lucide-react-native/icons/cloud-off';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../../shared/application/useRefresh';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { EmptyView, ScreenScrollView, SkeletonList } from '../../../shared/ui';

interface NoDrawingsViewProps {
  /** Until the first pull completes, an empty list does not mean that the project has no drawings. */
  hasCompletedPull: boolean;
  onUpload?: () => void;
}

export function NoDrawingsView({ hasCompletedPull, onUpload }: NoDrawingsViewProps): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const isPulling = useSyncStatus('isPulling');
  if (!hasCompletedPull && isPulling) return <SkeletonList />;

  const action = onUpload && {
    icon: Upload,
    label: t('drawings.upload.newDrawing'),
    onPress: onUpload,
  };
  return (
    <ScreenScrollView onRefresh={refresh}>
      {hasCompletedPull ? (
        <EmptyView
          icon={DraftingCompass}
          title={t('drawings.empty.title')}
          hint={t(onUpload ? 'drawings.empty.adminHint' : 'drawings.empty.memberHint')}
          action={action}
        />
      ) : (
        <EmptyView
          icon={CloudOff}
          tone="gray"
          title={t('drawings.notPulled.title')}
          hint={t('drawings.notPulled.hint')}
          action={action}
        />
      )}
    </ScreenScrollView>
  );
}
