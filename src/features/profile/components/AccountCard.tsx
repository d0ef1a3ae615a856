import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, IconButton, Text } from '../../../shared/ui';
import { useAccount } from '../../auth';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, organisation, email } = useAccount();
  return (
    <Card className="flex-row items-center gap-3.5">
      <Avatar isLarge name={displayName} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        {organisation !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {organisation}
          </Text>
        )}
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </View>
      <View className="-mx-3">
        <IconButton
          icon={Pencil}
          iconSize={18}
          color="muted-foreground"
          label={t('profile.editor.title')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </View>
    </Card>
  );
}
