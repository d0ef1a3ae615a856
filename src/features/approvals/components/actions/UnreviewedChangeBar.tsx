import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Banner, Button, OUTBOX_STATE_STYLES } from '../../../../shared/ui';

/** Replaces the decision buttons after the record has changed while the user was reading it. */
export function UnreviewedChangeBar({ onReview }: { onReview: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <View className="flex-1 gap-2.5">
        <Banner
          {...OUTBOX_STATE_STYLES.conflict}
          title={t('approvals.outdated.unreviewedTitle')}
          message={t('approvals.outdated.unreviewed')}
        />
        <Button label={t('approvals.outdated.review')} onPress={onReview} />
      </View>
    </ActionBar>
  );
}
