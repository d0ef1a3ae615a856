import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { Icon, IconButton, Text, Touchable, useWindowLayout } from '../../../shared/ui';
import { SyncStatusButton } from './SyncStatusButton';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId, name, code, role } = useCurrentProject();
  const { isNarrow } = useWindowLayout();
  const roleName = t(`common.roles.${role}`);
  return (
    <View className="min-h-16 flex-row items-center pb-2 pl-gutter pr-1.5 pt-3">
      <Touchable
        aria-label={t('home.switchProject', { name, code, roleName })}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
        className="min-h-touch flex-1 justify-center"
      >
        <View className={`flex-row items-center gap-0.5 ${isNarrow ? '-mr-2' : ''}`}>
          <Text
            variant={isNarrow ? 'heading' : 'titleCompact'}
            numberOfLines={2}
            className="shrink"
          >
            {name}
          </Text>
          <Icon icon={ChevronDown} size={isNarrow ? 16 : 20} color="muted-foreground" />
        </View>
        <Text variant="secondary" numberOfLines={1}>
          <Text variant="mono">{code}</Text> · {roleName}
        </Text>
      </Touchable>
      <IconButton
        icon={Search}
        label={t('common.search')}
        onPress={() => navigation.navigate('Search', { projectId })}
      />
      <SyncStatusButton />
    </View>
  );
}
