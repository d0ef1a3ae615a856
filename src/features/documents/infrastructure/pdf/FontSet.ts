import fontkit from '@pdf-lib/fontkit';
import type { PDFDocument, PDFFont } from 'pdf-lib/cjs';

import type { FileStore } from '../../../../shared/application/ports/FileStore';
import type { Span } from '../../domain/documentModel';

const REPLACEMENT_CHARACTER = '□';
/** Format controls and variation selectors, which have no glyph of their own. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|[\ufe00-\ufe0f]/g;

type FontName = NonNullable<Span['font']>;

interface Typeface {
  font: PDFFont;
  hasCharacter: (character: string) => boolean;
}

export interface Glyph {
  font: PDFFont;
  /** The glyph's id in the font's subset, in hexadecimal. */
  code: string;
  /** At a font size of 1. */
  width: number;
  /** True when a regular glyph stands for a bold one, and so needs an outline. */
  isEmboldened: boolean;
}

export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '');
}

/** Subsetting needs padded glyph data: see assets/fonts/README.md. */
async function embedTypeface(
  pdf: PDFDocument,
  fileStore: FileStore,
  fileName: string,
): Promise<Typeface> {
  const bytes = await fileStore.readBundledFont(fileName);
  const source = fontkit.create(bytes);
  return {
    font: await pdf.embedFont(bytes, { subset: true }),
    hasCharacter: character => source.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  };
}

/** Encodes one character at a time, so that no ligature or contextual form alters what was typed. */
export class FontSet {
  private readonly typefaces: Record<FontName, Typeface>;
  private readonly fallbacks: Typeface[];
  private readonly glyphsByKey = new Map<string, Glyph>();

  private constructor(typefaces: Record<FontName, Typeface>, fallbacks: Typeface[]) {
    this.typefaces = typefaces;
    this.fallbacks = fallbacks;
  }

  /** Reads the 10 MB Chinese font only if `text` has a character that Inter lacks. */
  static async embedFonts(pdf: PDFDocument, fileStore: FileStore, text: string): Promise<FontSet> {
    pdf.registerFontkit(fontkit);
    const regular = await embedTypeface(pdf, fileStore, 'Inter-Regular.ttf');
    const strong = await embedTypeface(pdf, fileStore, 'Inter-SemiBold.ttf');
    const mono = await embedTypeface(pdf, fileStore, 'JetBrainsMono-Medium.ttf');
    const fallbacks = [regular];
    if (![...new Set(normalizeText(text))].every(regular.hasCharacter)) {
      fallbacks.push(await embedTypeface(pdf, fileStore, 'NotoSansSC-Regular.ttf'));
    }
    return new FontSet({ regular, strong, mono }, fallbacks);
  }

  getGlyph(character: string, fontName: FontName): Glyph {
    const key = fontName + character;
    let glyph = this.glyphsByKey.get(key);
    if (!glyph) {
      glyph = this.createGlyph(character, fontName);
      this.glyphsByKey.set(key, glyph);
    }
    return glyph;
  }

  private createGlyph(character: string, fontName: FontName): Glyph {
    const preferred = this.typefaces[fontName];
    const typeface = [preferred, ...this.fallbacks].find(({ hasCharacter }) =>
      hasCharacter(character),
    );
    if (!typeface) return this.getGlyph(REPLACEMENT_CHARACTER, fontName);
    const { font } = typeface;
    return {
      font,
      code: font.encodeText(character).asString(),
      width: font.widthOfTextAtSize(character, 1),
      isEmboldened: fontName === 'strong' && typeface !== preferred,
    };
  }
}
