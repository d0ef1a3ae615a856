import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../../shared/application/servicesContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { listPlannedAlerts } from '../infrastructure/alertQueries';
import { AlertSynchronizer } from '../infrastructure/AlertSynchronizer';

/** Keeps the user's local alerts current, and opens the subject of one that is pressed. */
export function AlertsEffect(): null {
  const navigation = useNavigation();
  const services = useServices();
  const workspace = useWorkspace();
  const synchronizer = useMemo(
    () => new AlertSynchronizer(services, workspace),
    [services, workspace],
  );
  const { data: alerts } = useLocalQuery(['plannedAlerts'], database =>
    listPlannedAlerts(database, workspace.userId),
  );

  useEffect(() => {
    if (!alerts) return undefined;
    const updateAlerts = (): void => void synchronizer.updateAlerts(alerts);
    updateAlerts();
    // The user may have granted the permission in the system's settings.
    return services.deviceEvents.onForegroundChange(updateAlerts);
  }, [alerts, services, synchronizer]);

  useEffect(() => () => void synchronizer.cancelAlertsIfSignedOut(), [synchronizer]);

  useEffect(
    () =>
      services.alertScheduler.onAlertPress(({ userId, projectId, recordId, itemId }) => {
        if (userId !== workspace.userId) return;
        if (projectId && recordId)
          navigation.dispatch(StackActions.push('RecordDetail', { projectId, recordId }));
        else if (itemId) navigation.navigate('OutboxItem', { itemId });
      }),
    [navigation, services, workspace],
  );
  return null;
}
