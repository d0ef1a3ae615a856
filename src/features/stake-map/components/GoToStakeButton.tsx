import Milestone from 'lucide-react-native/icons/milestone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { stakeSchema } from '../../../shared/domain/fieldSchemas';
import { formatStake, getStakeMeters } from '../../../shared/domain/stakes';
import {
  bindTextField,
  Button,
  Field,
  IconButton,
  Pill,
  Sheet,
  StakeBox,
  useSchemaForm,
  useSheet,
  useWindowLayout,
} from '../../../shared/ui';
import { getExactCursor, type RouteCursor } from '../domain/routeCursor';
import type { RouteLine } from '../domain/routeLines';

const formSchema = z.object({ stake: stakeSchema });

interface GoToStakeButtonProps {
  line: RouteLine;
  onCursorChange: (cursor: RouteCursor) => void;
}

export function GoToStakeButton({ line, onCursorChange }: GoToStakeButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const form = useSchemaForm({
    initialValues: { stake: '' },
    schema: formSchema,
    onSubmit: ({ stake }) => {
      onCursorChange(getExactCursor(getStakeMeters(stake)));
      sheet.close();
    },
  });
  const { error, ...binding } = bindTextField(form, 'stake');
  const label = t('stakeMap.goToStake.label');
  const OpenButton = useWindowLayout().hasLargeText ? IconButton : Pill;

  return (
    <>
      <OpenButton icon={Milestone} label={t('stakeMap.goToStake.action')} onPress={sheet.open} />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onHidden={() => form.resetForm()}
        title={t('stakeMap.goToStake.action')}
        footer={<Button label={t('stakeMap.goToStake.confirm')} onPress={form.handleSubmit} />}
      >
        <Field
          label={label}
          error={error}
          hint={t('stakeMap.goToStake.hint', {
            stakeFrom: formatStake(line.fromMeters),
            stakeTo: formatStake(line.toMeters),
          })}
        >
          <StakeBox
            autoFocus
            label={label}
            hasError={Boolean(error)}
            onSubmitEditing={() => form.handleSubmit()}
            {...binding}
          />
        </Field>
      </Sheet>
    </>
  );
}
