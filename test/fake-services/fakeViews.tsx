import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  Text,
  TextInput,
  View,
} from 'react-native';

import type {
  DateTimeDialogProps,
  PdfViewProps,
  PlatformViews,
} from '../../src/shared/application/ports/PlatformViews';
import { inspectPdf } from '../support/sampleFiles';
import type { FakeFileStore } from './FakeFileStore';

function OpenDateTimeDialog({ initialDate, onSelect, onClose }: DateTimeDialogProps): ReactElement {
  const [timestamp, setTimestamp] = useState(initialDate.toISOString());
  const confirmDate = (): void => {
    onSelect(new Date(timestamp));
    onClose();
  };
  return (
    <Modal>
      <TextInput aria-label="Picked date" value={timestamp} onChangeText={setTimestamp} />
      <Pressable role="button" aria-label="Confirm date" onPress={confirmDate} />
      <Pressable role="button" aria-label="Cancel date" onPress={onClose} />
    </Modal>
  );
}

export function createFakeViews(fileStore: FakeFileStore): PlatformViews {
  function PdfView({ uri, pageNumber, onLoad, onPageChange, onError }: PdfViewProps): ReactElement {
    const loadDocument = useEffectEvent(() => {
      const result = inspectPdf(fileStore.findBytesByUri(uri));
      if (typeof result === 'string') onError(result);
      else onLoad(result.pageCount);
    });
    useEffect(() => loadDocument(), [uri]);
    return (
      <View>
        <Text>PDF page {pageNumber}</Text>
        <Pressable
          role="button"
          aria-label="Swipe PDF page"
          onPress={() => onPageChange(pageNumber + 1)}
        />
      </View>
    );
  }

  return {
    PdfView,
    DateTimeDialog: props => (props.isVisible ? <OpenDateTimeDialog {...props} /> : null),
    // The wrappers defer loading React Native, which the simulation runs without.
    KeyboardAvoidingView: props => <KeyboardAvoidingView {...props} />,
    KeyboardAwareScrollView: props => <ScrollView {...props} />,
  };
}
