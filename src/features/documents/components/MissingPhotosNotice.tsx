import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../../shared/domain/joinParts';
import {
  Banner,
  Button,
  ListRow,
  PagedListCard,
  Sheet,
  useDeferredAction,
  useSheet,
} from '../../../shared/ui';
import type { MissingPhotos } from '../infrastructure/generateDocument';

interface MissingPhotosNoticeProps {
  missingPhotos: MissingPhotos[];
  onRetry: () => void;
}

export function MissingPhotosNotice({
  missingPhotos,
  onRetry,
}: MissingPhotosNoticeProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheet.close);
  const title = t('documents.missingPhotos.title', {
    count: missingPhotos.flatMap(({ labels }) => labels).length,
  });
  return (
    <View className="px-gutter pb-3">
      <Banner icon={ImageOff} tone="amber" title={title} onPress={sheet.open} />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onHidden={runDeferredAction}
        icon={ImageOff}
        tone="amber"
        title={title}
        message={t('documents.missingPhotos.message')}
        footer={
          <Button
            icon={RefreshCw}
            label={t('common.tryAgain')}
            onPress={() => closeThenRun(onRetry)}
          />
        }
      >
        <PagedListCard
          items={missingPhotos}
          renderItem={({ reference, labels }) => (
            <ListRow key={reference} title={reference} subtitle={joinParts(...labels)} />
          )}
        />
      </Sheet>
    </View>
  );
}
