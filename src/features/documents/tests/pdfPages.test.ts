import { createProjectFixture } from '../../../../test';
import { generateDocument } from '../infrastructure/generateDocument';
import { CONTENT_LEFT, CONTENT_WIDTH } from '../infrastructure/pdf/pageStyle';
import {
  type RasterizedPage,
  rasterizeDocument,
  rasterizePdf,
  readDocument,
} from './documentSamples';

describe('a submitted record with long text in several scripts', () => {
  const characters = Array.from('压实度≥Φ℃³Жłμg7');
  let pages: RasterizedPage[];

  beforeAll(async () => {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('qualityCheck', {
      title: '压实度 ≥96% Φ25 20℃',
      description: '路x'.repeat(1_000) + 'x'.repeat(3_000),
      checkpoints: [...characters, '👷'].map(label => ({ label, result: 'pass' as const })),
    });
    pages = await rasterizeDocument(fixture, { recordId: record.id });
  });

  it('draws a glyph for each character', () => {
    // PDF.js normalizes the text that it extracts.
    const texts = pages.flatMap(page => page.texts.map(text => text.normalize('NFKC')));

    expect(texts).toEqual(
      expect.arrayContaining(characters.map(character => character.normalize('NFKC'))),
    );
    expect(pages.flatMap(page => page.blankTexts)).toEqual([]);
  });

  it('draws a replacement glyph for a character that no font has', () => {
    expect(pages.flatMap(page => page.texts)).toContain('□');
  });

  it('prints all of 5,000 characters without spaces', () => {
    const lines = pages.flatMap(page => page.texts).filter(text => /^[路x]+$/.test(text));

    expect(lines.join('')).toHaveLength(5_000);
  });

  it('keeps text inside the right margin', () => {
    expect(Math.max(...pages.map(page => page.textRight))).toBeLessThan(
      CONTENT_LEFT + CONTENT_WIDTH + 1,
    );
  });

  it('marks every page as not approved', () => {
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.filter(page => !page.texts.includes('NOT APPROVED · Submitted'))).toEqual([]);
  });
});

describe('a summary', () => {
  let pages: RasterizedPage[];

  beforeAll(async () => {
    const fixture = createProjectFixture();
    const checkpoints = Array.from({ length: 40 }, (_item, index) => ({
      label: `Point ${index}`,
      result: 'pass' as const,
    }));
    fixture.addRecord('instruction', { status: 'closed', photoCount: 2 });
    fixture.addRecord('qualityCheck', { status: 'approved', checkpoints });
    pages = await rasterizeDocument(fixture, { workItemId: fixture.workItem.id });
  });

  it('numbers every page', () => {
    const pageTexts = pages.map(page => page.texts.find(text => /^Page \d/.test(text)));

    expect(pageTexts).toEqual([1, 2, 3, 4, 5].map(number => `Page ${number} of 5`));
  });

  it('names the time zone in the footer', () => {
    expect(pages[0]?.texts.join(' ')).toContain('Time zone: Asia/Shanghai');
  });

  it('gives the first page of each record in the index', () => {
    expect(pages[1]?.texts.filter(text => /^\d+$/.test(text))).toEqual(['3', '5']);
  });

  it('repeats the headings of a table that continues', () => {
    expect(pages[3]?.texts).toEqual(
      expect.arrayContaining(['Checklist (continued)', 'Inspection point', 'Point 39']),
    );
  });

  it('embeds the photos', () => {
    expect(pages.map(page => page.imageCount)).toEqual([0, 0, 0, 0, 2]);
  });
});

it('says in place of a photo that it was not on the phone', async () => {
  const fixture = createProjectFixture();
  const record = fixture.addRecord('patrol', { photoCount: 1 });
  const { phone, workspace, content } = await readDocument(fixture, { recordId: record.id });
  phone.network.isOffline = true;

  const { path } = await generateDocument(workspace, phone, content);

  const [page] = rasterizePdf(await phone.fileStore.readBytes(path));
  expect(page?.texts.join(' ')).toContain('This photo wasn’t on the phone');
});
