import { type ReactElement, useState } from 'react';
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
import { formatLineStake, type RouteCursor } from '../domain/routeLines';
import type { RouteLayout } from '../infrastructure/routeQueries';
import { GoToStakeButton } from './GoToStakeButton';
import { NewRecordMenu } from './NewRecordMenu';
import { RouteChart } from './RouteChart';
import { StakeContentsView } from './StakeContentsView';

export function RouteView({ layout }: { layout: RouteLayout }): ReactElement {
  const { t } = useTranslation();
  const { archived, endStake, role, startStake } = useCurrentProject();
  const refresh = useRefresh();
  const menu = useSheet();
  const [lineIndex, setLineIndex] = useState(0);
  const [cursor, setCursor] = useState<RouteCursor>({
    meters: layout.initialMeters,
    toleranceMeters: 0,
  });
  const lines = [layout.mainLine, ...layout.ramps];
  const line = lines[lineIndex] ?? layout.mainLine;
  const units = line.ramp
    ? [{ id: line.ramp.unitId, name: line.ramp.unitName }]
    : layout.mainLineUnits;
  const interchangeCount = new Set(layout.ramps.map(({ ramp }) => ramp?.unitId)).size;
  const rampLabelKey = interchangeCount > 1 ? 'stakeMap.rampOfUnit' : 'stakeMap.ramp';
  const kilometers = getLengthKilometers({ stakeFrom: startStake, stakeTo: endStake });
  const stake = formatStake(cursor.meters);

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
      {lines.length > 1 && (
        <PillRow>
          {lines.map(({ ramp, fromMeters }, index) => (
            <Pill
              key={index}
              label={ramp ? t(rampLabelKey, ramp) : t('stakeMap.mainLine')}
              isSelected={lines[index] === line}
              onPress={() => {
                setLineIndex(index);
                setCursor({ meters: ramp ? fromMeters : layout.initialMeters, toleranceMeters: 0 });
              }}
            />
          ))}
        </PillRow>
      )}
      <ScreenScrollView onRefresh={refresh} hasFloatingButton>
        <RouteChart line={line} units={units} cursor={cursor} onCursorChange={setCursor} />
        <StakeContentsView line={line} cursor={cursor} />
      </ScreenScrollView>
      {role !== 'admin' && !archived && (
        <FloatingButton label={t('stakeMap.stake.newRecord')} onPress={menu.open} />
      )}
      <NewRecordMenu
        sheet={menu}
        title={t('stakeMap.stake.newRecordTitle', { stake: formatLineStake(line, cursor.meters) })}
        preset={{ stakeFrom: stake, stakeTo: stake }}
      />
    </>
  );
}
