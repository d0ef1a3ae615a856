const { cpSync } = require('node:fs');
const path = require('node:path');

const ASSET_PATHS = [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'cmaps',
  'standard_fonts',
  'wasm',
];

/** Copies PDF.js into public/, which `expo start` serves and `expo export` includes unchanged. */
function copyPdfjsAssets() {
  const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  const outputDirectory = path.join(__dirname, 'public/pdfjs');
  for (const assetPath of ASSET_PATHS) {
    cpSync(path.join(packageDirectory, assetPath), path.join(outputDirectory, assetPath), {
      recursive: true,
    });
  }
}

module.exports = { copyPdfjsAssets };
