import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useRefresh } from '../../../shared/application/useRefresh';
import { formatStake, getLengthKilometers } from '../../../shared/domain/stakes';
import {
  FloatingButton,
  Pill,
  PillRow,
  ScreenHeader,
  ScreenScrollView,
  SyncBanner,
  useSheet,
} from '../../../shared/ui';
import { getNewRecordPosition } from '../domain/routeCursor';
import { formatLineStake, getLineKey } from '../domain/routeLines';
import { type RoutePosition, useRoutePosition } from '../hooks/useRoutePosition';
import type { RouteLayout } from '../infrastructure/routeQueries';
import { GoToStakeButton } from './GoToStakeButton';
import { NewRecordMenu } from './NewRecordMenu';
import { RouteChart } from './RouteChart';
import { StakeContentsView } from './StakeContentsView';

function LinePills({
  lines,
  line,
  selectLine,
}: Pick<RoutePosition, 'lines' | 'line' | 'selectLine'>): ReactElement {
  const { t } = useTranslation();
  const interchangeCount = new Set(lines.flatMap(({ ramp }) => ramp?.unitId ?? [])).size;
  const rampLabelKey = interchangeCount > 1 ? 'stakeMap.rampOfUnit' : 'stakeMap.ramp';
  return (
    <PillRow>
      {lines.map(option => (
        <Pill
          key={getLineKey(option)}
          label={option.ramp ? t(rampLabelKey, option.ramp) : t('stakeMap.mainLine')}
          isSelected={option === line}
          onPress={() => selectLine(option)}
        />
      ))}
    </PillRow>
  );
}

export function RouteView({ layout }: { layout: RouteLayout }): ReactElement {
  const { t } = useTranslation();
  const { archived, endStake, role, startStake } = useCurrentProject();
  const refresh = useRefresh();
  const menu = useSheet();
  const { lines, line, units, cursor, contents, selectLine, setCursor } = useRoutePosition(layout);
  const kilometers = getLengthKilometers({ stakeFrom: startStake, stakeTo: endStake });
  const { meters, workItemId } = getNewRecordPosition(cursor, contents?.workItems ?? []);
  const canAddRecords = role !== 'admin' && !archived;

  return (
    <>
      <ScreenHeader
        variant="page"
        title={t('stakeMap.title')}
        subtitle={t('stakeMap.subtitle', { kilometers, count: layout.itemCount })}
      >
        <View className="mr-2">
          <GoToStakeButton line={line} onCursorChange={setCursor} />
        </View>
      </ScreenHeader>
      <SyncBanner />
      {layout.ramps.length > 0 && <LinePills lines={lines} line={line} selectLine={selectLine} />}
      <ScreenScrollView onRefresh={refresh} hasFloatingButton={canAddRecords}>
        <RouteChart line={line} units={units} cursor={cursor} onCursorChange={setCursor} />
        {contents && <StakeContentsView line={line} cursor={cursor} contents={contents} />}
      </ScreenScrollView>
      {canAddRecords && (
        <FloatingButton label={t('stakeMap.stake.newRecord')} onPress={menu.open} />
      )}
      <NewRecordMenu
        sheet={menu}
        title={t('stakeMap.stake.newRecordTitle', { stake: formatLineStake(line, meters) })}
        preset={{ workItemId, stakeFrom: formatStake(meters), stakeTo: formatStake(meters) }}
      />
    </>
  );
}
