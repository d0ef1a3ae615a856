import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '../layout/useWindowLayout';
import { Icon, type IconProps } from './Icon';

interface FirstLineIconProps extends IconProps {
  /** The text's line height at normal size. */
  lineHeight: number;
}

/** An icon that is centered on the first line of the wrapping text beside it. */
export function FirstLineIcon({ lineHeight, ...iconProps }: FirstLineIconProps): ReactElement {
  const { fontScale } = useWindowLayout();
  return (
    <View className="justify-center self-start" style={{ height: lineHeight * fontScale }}>
      <Icon {...iconProps} />
    </View>
  );
}
