import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  IconButton,
  MenuSheet,
  useSheet,
  useWindowLayout,
} from '../../../../shared/ui';
import type { RequestedAction } from '../../../records';
import type { RecordDetail } from '../../domain/recordDetail';
import { useWorkflowButtons } from '../../hooks/useWorkflowButtons';

/** Below this width, buttons that share the bar fit only without their icons. */
const MIN_ICON_WIDTH = 370;

interface WorkflowBarProps {
  detail: RecordDetail;
  onStart: (action: RequestedAction) => void;
}

/** The actions that the workflow allows this user now, with the main one last. */
export function WorkflowBar({ detail, onStart }: WorkflowBarProps): ReactElement | null {
  const { t } = useTranslation();
  const menu = useSheet();
  const { scaledWidth } = useWindowLayout();
  const { main, secondary, menuActions } = useWorkflowButtons(detail, onStart);
  if (!main && !secondary) return null;
  const isBarShared = Boolean(main && secondary) || menuActions.length > 0;
  const iconOverride = isBarShared && scaledWidth < MIN_ICON_WIDTH && { icon: undefined };

  return (
    <>
      <ActionBar>
        {menuActions.length > 0 && (
          <IconButton isOutlined icon={Ellipsis} label={t('common.more')} onPress={menu.open} />
        )}
        {secondary && (
          <Button {...secondary} {...iconOverride} variant="secondary" className="grow" />
        )}
        {main && (
          <Button
            {...main}
            {...iconOverride}
            className={secondary ? 'shrink grow-[3]' : 'flex-1'}
          />
        )}
      </ActionBar>
      <MenuSheet
        isVisible={menu.isVisible}
        onClose={menu.close}
        title={t('common.more')}
        actions={menuActions}
      />
    </>
  );
}
