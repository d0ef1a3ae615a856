import { fireEvent, screen } from '@testing-library/react-native';
import { type ComponentProps, useState } from 'react';

import {
  createJpegBytes,
  createPhone,
  createProjectFixture,
  flushUpdates,
  openTestWorkspace,
  pressButton,
  renderWithWorkspace,
  storeLocalPhoto,
  typeInto,
} from '../../../../test';
import type { AttachedFile } from '../../../shared/domain/models';
import { AttachmentsField } from '../components/AttachmentsField';

type FieldProps = ComponentProps<typeof AttachmentsField>;

function StatefulField(props: FieldProps) {
  const [files, setFiles] = useState(props.files);
  const changeFiles = (nextFiles: AttachedFile[]) => {
    props.onChange(nextFiles);
    setFiles(nextFiles);
  };
  return <AttachmentsField {...props} files={files} onChange={changeFiles} />;
}

function createContractorPhone() {
  const { server, contractor } = createProjectFixture();
  return createPhone(server, contractor);
}

async function renderField(props: Partial<FieldProps> = {}, phone = createContractorPhone()) {
  const callbacks = {
    onChange: jest.fn<void, [AttachedFile[]]>(),
    onBeforePick: jest.fn(),
    onImportingChange: jest.fn(),
  };
  await renderWithWorkspace(phone, <StatefulField files={[]} {...callbacks} {...props} />);
  return { phone, ...callbacks };
}

it('calls onBeforePick before the camera opens', async () => {
  const { phone, onBeforePick } = await renderField();
  onBeforePick.mockImplementation(() => phone.photoPicker.openCount);

  await pressButton('Camera');

  expect(onBeforePick).toHaveReturnedWith(0);
});

it('opens the camera once for a double tap', async () => {
  const { phone } = await renderField();

  await flushUpdates(() => {
    fireEvent.press(screen.getByText('Camera'));
    fireEvent.press(screen.getByText('Camera'));
  });

  expect(phone.photoPicker.openCount).toBe(1);
});

it('reports the growing list after each photo from the gallery', async () => {
  const { phone, onChange } = await renderField();
  phone.photoPicker.outcome = [createJpegBytes(), createJpegBytes(), createJpegBytes()];

  await pressButton('Gallery');

  expect(onChange.mock.calls.map(([files]) => files.length)).toEqual([1, 2, 3]);
});

it('reports the start and end of an import', async () => {
  const { onImportingChange } = await renderField();

  await pressButton('PDF');

  expect(onImportingChange.mock.calls).toEqual([[true], [false]]);
});

it('keeps the other photos when one is rejected', async () => {
  const { phone } = await renderField();
  phone.photoPicker.outcome = [createJpegBytes(), new Uint8Array(), createJpegBytes()];

  await pressButton('Gallery');

  expect(screen.getByText('Photos and files · 2 of 30')).toBeOnTheScreen();
  expect(screen.getByText(/A photo came back empty/)).toBeOnTheScreen();
});

it('refuses a file beyond maxCount', async () => {
  const { onChange } = await renderField({ maxCount: 1 });
  await pressButton('Camera');

  await pressButton('PDF');

  expect(screen.getByText(/at most 30 photos and files/)).toBeOnTheScreen();
  expect(onChange).toHaveBeenCalledTimes(1);
});

it('offers the gallery when the camera is denied', async () => {
  const { phone } = await renderField();
  phone.photoPicker.outcome = 'denied';
  await pressButton('Camera');
  phone.photoPicker.outcome = [createJpegBytes()];

  await pressButton('Choose from gallery');

  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

it('saves the draft when it opens Settings for a denied camera', async () => {
  const { phone, onBeforePick } = await renderField();
  phone.photoPicker.outcome = 'denied';
  await pressButton('Camera');
  onBeforePick.mockClear();

  await pressButton('Open settings');

  expect(onBeforePick).toHaveBeenCalled();
  expect(phone.operatingSystem.hasOpenedAppSettings).toBe(true);
});

it('reports a caption as it is typed', async () => {
  const { onChange } = await renderField();
  await pressButton('Camera');
  await pressButton('Photo 1');

  await typeInto('Caption', 'North face');

  expect(onChange).toHaveBeenLastCalledWith([expect.objectContaining({ caption: 'North face' })]);
});

it('removes a photo after confirmation', async () => {
  const { onChange } = await renderField();
  await pressButton('Camera');
  await pressButton('Photo 1');
  await pressButton('Remove');

  await pressButton('Remove photo');
  await flushUpdates();

  expect(onChange).toHaveBeenLastCalledWith([]);
});

it('marks a photo that neither the phone nor the server has', async () => {
  const phone = createContractorPhone();
  const photo = await storeLocalPhoto(await openTestWorkspace(phone));
  phone.fileStore.bytesByPath.clear();

  await renderField({ files: [photo] }, phone);

  expect(screen.getByLabelText('Photo 1, Missing')).toBeOnTheScreen();
});

it('marks only the file that problemFileId names', async () => {
  const { server, contractor, addRecord } = createProjectFixture();
  const { attachments: files } = addRecord('firstPiece', { status: 'returned', photoCount: 2 });

  await renderField({ files, problemFileId: files[1]?.id }, createPhone(server, contractor));

  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 2, Not sent')).toBeOnTheScreen();
});
