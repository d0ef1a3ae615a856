import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../../shared/ui';
import { SIGNATURE_SIZE } from '../domain/signaturePath';
import type { Signature } from '../domain/signatures';

const THUMBNAIL_LINE_WIDTH = 1.4;

/** Fills its parent. `strokeWidth` is in signature coordinates. */
export function SignatureInk({
  path,
  strokeWidth,
}: {
  path: string;
  strokeWidth: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
    >
      <Path
        d={path}
        fill="none"
        stroke={palette.foreground}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function SignatureImage({
  signature,
  width = 88,
}: {
  signature: Signature;
  width?: number;
}): ReactElement {
  const { t } = useTranslation();
  const scale = width / SIGNATURE_SIZE.width;
  return (
    <View
      accessible
      role="img"
      aria-label={t('briefing.signatureOf', { name: signature.attendee })}
      style={{ width, height: SIGNATURE_SIZE.height * scale }}
    >
      <SignatureInk path={signature.path} strokeWidth={THUMBNAIL_LINE_WIDTH / scale} />
    </View>
  );
}
