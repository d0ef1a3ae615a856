import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useRefresh } from '../../../shared/application/useRefresh';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { listOutboxHeaders } from '../../../shared/infrastructure/outbox/outboxStore';
import {
  CardSegment,
  NoMatchView,
  ScreenList,
  SearchField,
  Section,
  useSheet,
} from '../../../shared/ui';
import { listMemberEntries } from '../domain/memberEntries';
import { isLastAdmin, type LocalMember } from '../domain/memberRules';
import { MemberRow } from './MemberRow';
import { MemberSheets } from './MemberSheets';

const MAX_MEMBER_COUNT_WITHOUT_SEARCH = 9;

interface MemberDirectoryProps {
  members: LocalMember[];
  footer: ReactElement | null;
}

export function MemberDirectory({ members, footer }: MemberDirectoryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { archived } = useCurrentProject();
  const refresh = useRefresh();
  const menu = useSheet();
  const [searchText, setSearchText] = useState('');
  const [selectedMember, setSelectedMember] = useState<LocalMember | null>(null);

  const openMember = (member: LocalMember): void => {
    const [refusedItem] = listOutboxHeaders(database, { entityId: member.id, states: ['failed'] });
    if (refusedItem) return navigation.navigate('OutboxItem', { itemId: refusedItem.id });
    setSelectedMember(member);
    menu.open();
  };

  return (
    <>
      {(members.length > MAX_MEMBER_COUNT_WITHOUT_SEARCH || searchText !== '') && (
        <View className="px-gutter pb-2">
          <SearchField
            label={t('members.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <ScreenList
        hasFloatingButton
        hasGaps={false}
        data={listMemberEntries(members, searchText)}
        keyExtractor={entry => entry.member.id}
        onRefresh={refresh}
        ListEmptyComponent={<NoMatchView onClear={() => setSearchText('')} />}
        ListFooterComponent={footer}
        renderItem={({ item: { member, groupSize, isFirst, isLast } }) => (
          <View className={isLast ? 'pb-3' : ''}>
            {isFirst && (
              <Section
                title={t(member.status === 'invited' ? 'members.invited' : 'members.active', {
                  memberCount: groupSize,
                })}
              />
            )}
            <CardSegment isFirst={isFirst} isLast={isLast}>
              <MemberRow
                member={member}
                onPress={archived ? undefined : () => openMember(member)}
              />
            </CardSegment>
          </View>
        )}
      />
      {selectedMember && (
        <MemberSheets
          member={selectedMember}
          isLastAdmin={isLastAdmin(selectedMember, members)}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </>
  );
}
