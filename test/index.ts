export { FakeServer, type TestUser } from './fake-server/FakeServer';
export { createPhone, type FakePhone } from './fake-services/createPhone';
export { DAY_MS, HOUR_MS, MINUTE_MS } from './fake-services/FakeClock';
export { createProjectFixture, type ProjectFixture } from './support/createProjectFixture';
export { flushUpdates } from './support/deviceControls';
export { openTestWorkspace } from './support/openTestWorkspace';
export {
  createActionRequest,
  createPutRequest,
  createSubmitRequest,
  storeLocalPhoto,
} from './support/outboxRequests';
export { createRecordContent } from './support/recordSamples';
export { renderApp } from './support/renderApp';
export { renderWithWorkspace } from './support/renderWithWorkspace';
export {
  createHeicBytes,
  createJpegBytes,
  createPdfBytes,
  createPngBytes,
  encodeText,
} from './support/sampleFiles';
export {
  getTopLayer,
  pickDateTime,
  pressButton,
  pressByRole,
  typeInto,
} from './support/userActions';
