import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceSheet, IconButton, TextButton, useSheet } from '../../../shared/ui';

interface PdfPageControlsProps {
  pageNumber: number;
  pageCount: number;
  onPageChange: (pageNumber: number) => void;
}

export function PdfPageControls({
  pageNumber,
  pageCount,
  onPageChange,
}: PdfPageControlsProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <View className="my-2.5 flex-row items-center self-center rounded-full border border-border bg-card px-1">
      <IconButton
        icon={ChevronLeft}
        label={t('attachments.pdf.previous')}
        isDisabled={pageNumber <= 1}
        onPress={() => onPageChange(pageNumber - 1)}
      />
      <TextButton
        color="foreground"
        label={t('attachments.pdf.position', { pageNumber, pageCount })}
        onPress={sheet.open}
        className="px-3"
      />
      <IconButton
        icon={ChevronRight}
        label={t('attachments.pdf.next')}
        isDisabled={pageNumber >= pageCount}
        onPress={() => onPageChange(pageNumber + 1)}
      />
      <ChoiceSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('attachments.pdf.goToPage')}
        choices={Array.from({ length: pageCount }, (_item, index) => ({
          value: index + 1,
          label: t('attachments.pdf.page', { pageNumber: index + 1 }),
        }))}
        selectedValue={pageNumber}
        onSelect={onPageChange}
      />
    </View>
  );
}
