import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useMutation } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GeoPosition } from '../../../../shared/application/ports/Geolocator';
import { useServices } from '../../../../shared/application/servicesContext';
import {
  Field,
  getInputBoxClassName,
  Icon,
  InputKey,
  Spinner,
  Text,
  Touchable,
} from '../../../../shared/ui';
import type { SetFieldValue } from './EditorForm';

interface LocationFieldProps {
  /** Empty without a position. */
  coordinatesText: string;
  setFieldValue: SetFieldValue;
}

/** Reads the position only on request, so a later edit never replaces it. */
export const LocationField = memo(function LocationField({
  coordinatesText,
  setFieldValue,
}: LocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { geolocator } = useServices();

  const setPosition = (position: GeoPosition | null): void => {
    setFieldValue('lat', position?.lat ?? null);
    setFieldValue('lng', position?.lng ?? null);
  };

  const request = useMutation({
    mutationFn: () => geolocator.getCurrentPosition(),
    onSuccess: result => {
      if (result.status === 'found') setPosition(result.position);
    },
  });
  const status = request.data?.status;
  const hint = status && status !== 'found' ? t(`records.editor.location.${status}`) : '';

  return (
    <Field label={t('records.fields.location')} hint={hint}>
      {coordinatesText ? (
        <View className={getInputBoxClassName(false)}>
          <Icon icon={MapPin} size={18} color="green" />
          <Text variant="monoLarge" className="flex-1">
            {coordinatesText}
          </Text>
          <InputKey
            icon={X}
            label={t('records.editor.location.remove')}
            onPress={() => setPosition(null)}
          />
        </View>
      ) : (
        <Touchable
          disabled={request.isPending}
          onPress={() => request.mutate()}
          className={getInputBoxClassName(false)}
        >
          {request.isPending ? <Spinner /> : <Icon icon={LocateFixed} size={18} color="blue" />}
          <Text
            variant="rowTitle"
            color={request.isPending ? 'muted-foreground' : 'blue'}
            className="flex-1"
          >
            {t(`records.editor.location.${request.isPending ? 'finding' : 'use'}`)}
          </Text>
        </Touchable>
      )}
    </Field>
  );
});
