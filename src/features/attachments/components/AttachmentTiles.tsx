import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachedFile } from '../../../shared/domain/models';
import {
  type ButtonAction,
  Icon,
  Spinner,
  Text,
  Touchable,
  useWindowLayout,
} from '../../../shared/ui';
import { useFileProblem } from '../hooks/useFileProblem';
import { PdfFirstPage } from './PdfFirstPage';
import { PhotoImage } from './PhotoImage';

const MIN_EIGHT_COLUMN_WIDTH = 640;

function GridCell({ children }: PropsWithChildren): ReactElement {
  const widthClassName =
    useWindowLayout().scaledWidth < MIN_EIGHT_COLUMN_WIDTH ? 'w-1/4' : 'w-[12.5%]';
  return <View className={`aspect-square p-1 ${widthClassName}`}>{children}</View>;
}

export function PickerTile({ icon, label, onPress }: Required<ButtonAction>): ReactElement {
  return (
    <GridCell>
      <Touchable
        onPress={() => onPress()}
        className="flex-1 items-center justify-center gap-1 rounded-input border border-dashed border-blue-solid bg-card"
      >
        <Icon icon={icon} size={22} color="blue" />
        <Text variant="captionStrong" color="blue" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Touchable>
    </GridCell>
  );
}

export function PendingTile(): ReactElement {
  return (
    <GridCell>
      <View className="flex-1 items-center justify-center rounded-input bg-muted">
        <Spinner />
      </View>
    </GridCell>
  );
}

interface FileTileProps {
  file: AttachedFile;
  title: string;
  isRefused: boolean;
  onPress: () => void;
}

export function FileTile({ file, title, isRefused, onPress }: FileTileProps): ReactElement {
  const { t } = useTranslation();
  const problem = useFileProblem(file, isRefused);
  const problemLabel = problem && t(`attachments.problems.${problem}.label`);
  const isPdf = file.kind === 'pdf';
  const hasCaption = file.caption !== '';
  return (
    <GridCell>
      <Touchable
        aria-label={problemLabel ? `${title}, ${problemLabel}` : title}
        accessibilityHint={file.caption}
        onPress={() => onPress()}
        className="flex-1"
      >
        {isPdf ? (
          <PdfFirstPage file={file} className="flex-1 rounded-input" />
        ) : (
          <PhotoImage photoId={file.id} variant="thumbnail" className="flex-1 rounded-input" />
        )}
        {!problem && (isPdf || hasCaption) && (
          <View className="absolute bottom-1 left-1 min-h-5 flex-row items-center gap-1 rounded-lg bg-scrim px-1.5">
            {isPdf && (
              <Text variant="captionStrong" color="on-primary">
                {t('attachments.field.pdf')}
              </Text>
            )}
            {hasCaption && <Icon icon={MessageSquareText} size={12} color="on-primary" />}
          </View>
        )}
        {problem && (
          <View className="absolute inset-0 items-center justify-center gap-0.5 rounded-input border-2 border-red-solid bg-scrim">
            <Icon icon={TriangleAlert} color="on-primary" />
            <Text variant="captionStrong" color="on-primary" numberOfLines={1} adjustsFontSizeToFit>
              {problemLabel}
            </Text>
          </View>
        )}
      </Touchable>
    </GridCell>
  );
}
