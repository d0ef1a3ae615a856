import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, type SheetControlProps, useDeferredAction } from '../../../shared/ui';

export type CameraProblem = 'denied' | 'unavailable';

export interface CameraProblemSheetProps extends Omit<SheetControlProps, 'onHidden'> {
  problem: CameraProblem;
  onOpenGallery: () => void;
  onOpenSettings: () => void;
}

export function CameraProblemSheet({
  problem,
  onOpenGallery,
  onOpenSettings,
  ...sheetProps
}: CameraProblemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet
      {...sheetProps}
      onHidden={runDeferredAction}
      icon={CameraOff}
      tone="amber"
      title={t(`attachments.camera.${problem}.title`)}
      message={t(`attachments.camera.${problem}.message`)}
      footer={
        <>
          <Button
            icon={Images}
            label={t('attachments.camera.useGallery')}
            onPress={() => closeThenRun(onOpenGallery)}
          />
          {problem === 'denied' && (
            <Button
              variant="secondary"
              icon={Settings}
              label={t('common.openSettings')}
              onPress={() => closeThenRun(onOpenSettings)}
            />
          )}
        </>
      }
    />
  );
}
