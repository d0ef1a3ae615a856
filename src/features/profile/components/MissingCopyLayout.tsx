import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, QueryView, Screen, ScreenHeader } from '../../../shared/ui';

interface MissingCopyLayoutProps {
  query: UseQueryResult<unknown>;
  title: string;
  hint: string;
}

/** Stands in for LocalCopyLayout while it loads, and once the copy needs no more attention. */
export function MissingCopyLayout({ query, title, hint }: MissingCopyLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // After Discard the screen is still visible during its exit, and must not report an upload.
  if (!isFocused) return <Screen />;
  return (
    <Screen>
      <ScreenHeader title={t('profile.queue.title')} />
      <QueryView query={query}>
        {() => (
          <EmptyView
            icon={CircleCheck}
            tone="green"
            title={title}
            hint={hint}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
