import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { AttachedFile } from '../../../shared/domain/models';
import { describeError } from '../../../shared/i18n/describeError';
import { Field, IconTile, ListCard, Spinner, Text, Touchable } from '../../../shared/ui';
import { importPdf, PdfRow } from '../../attachments';

interface DrawingFileFieldProps {
  file: AttachedFile | null;
  error?: string;
  onChange: (file: AttachedFile | null) => void;
}

export function DrawingFileField({ file, error, onChange }: DrawingFileFieldProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const services = useServices();
  const [isImporting, setIsImporting] = useState(false);
  const [pickError, setPickError] = useState<string>();
  const isPicking = useRef(false);
  const message = pickError ?? error;

  const pickFile = async (): Promise<void> => {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const pickedDocument = await services.documentPicker.pickDocument('pdf');
      if (!pickedDocument) return;
      // The replaced file must not be uploaded while its replacement is being checked.
      onChange(null);
      setPickError(undefined);
      setIsImporting(true);
      onChange(await importPdf(workspace, services, pickedDocument));
    } catch (cause) {
      setPickError(describeError(cause));
    } finally {
      setIsImporting(false);
      isPicking.current = false;
    }
  };

  return (
    <Field error={isImporting ? undefined : message}>
      {file ? (
        <ListCard>
          <PdfRow
            file={file}
            trailing={
              <Text variant="labelStrong" color="blue">
                {t('drawings.upload.changePdf')}
              </Text>
            }
            onPress={() => void pickFile()}
          />
        </ListCard>
      ) : (
        <Touchable
          aria-busy={isImporting}
          onPress={() => void pickFile()}
          className={`min-h-40 items-center justify-center rounded-card border border-dashed bg-card p-4 ${message ? 'border-red-solid' : 'border-blue-solid'}`}
        >
          {isImporting ? <Spinner /> : <IconTile icon={FileUp} />}
          <Text variant="cardTitle" color="blue" className="mt-2.5">
            {t(isImporting ? 'drawings.upload.checkingPdf' : 'drawings.upload.choosePdf')}
          </Text>
          <Text variant="secondary" className="text-center">
            {t('drawings.upload.choosePdfHint')}
          </Text>
        </Touchable>
      )}
    </Field>
  );
}
