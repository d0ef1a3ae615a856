import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import '../../../shared/i18n/language';
import { createPhone, openTestWorkspace, type ProjectFixture } from '../../../../test';
import { type DocumentSubject, findDocumentVolume } from '../infrastructure/documentQueries';
import { generateDocument } from '../infrastructure/generateDocument';

export interface RasterizedPage {
  texts: string[];
  /** The texts that can be extracted, although nothing is drawn in their place. */
  blankTexts: string[];
  /** The right edge of the rightmost text, in points. */
  textRight: number;
  imageCount: number;
}

export async function readDocument(
  { server, supervisor, project }: ProjectFixture,
  subject: DocumentSubject,
) {
  const phone = createPhone(server, supervisor);
  const workspace = await openTestWorkspace(phone);
  return { phone, workspace, ...findDocumentVolume(workspace.database, project, subject)! };
}

export async function rasterizeDocument(fixture: ProjectFixture, subject: DocumentSubject) {
  const { phone, workspace, content } = await readDocument(fixture, subject);
  const { path } = await generateDocument(workspace, phone, content);
  return rasterizePdf(await phone.fileStore.readBytes(path));
}

export function rasterizePdf(bytes: Uint8Array): RasterizedPage[] {
  const scriptPath = join(__dirname, 'rasterizePdf.mjs');
  return JSON.parse(
    execFileSync(process.execPath, [scriptPath], { input: bytes, encoding: 'utf8' }),
  );
}
