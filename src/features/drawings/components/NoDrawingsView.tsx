import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../../shared/application/useRefresh';
import { EmptyView, ScreenScrollView } from '../../../shared/ui';
import { DownloadGate } from '../../projects';

export function NoDrawingsView({ onUpload }: { onUpload?: () => void }): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const action = onUpload && {
    icon: Upload,
    label: t('drawings.upload.newDrawing'),
    onPress: onUpload,
  };
  return (
    <ScreenScrollView onRefresh={refresh}>
      <DownloadGate>
        <EmptyView
          icon={DraftingCompass}
          title={t('drawings.empty.title')}
          hint={t(onUpload ? 'drawings.empty.adminHint' : 'drawings.empty.memberHint')}
          action={action}
        />
      </DownloadGate>
    </ScreenScrollView>
  );
}
