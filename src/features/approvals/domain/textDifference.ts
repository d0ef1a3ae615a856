/** A Latin word or a number is one token, and so is any other character. */
const TOKEN_PATTERN = /-?[A-Za-z0-9]+(?:\.\d+)?|[\s\S]/gu;
const CONTEXT_TOKEN_COUNT = 24;

/** The text around the difference is shortened to `CONTEXT_TOKEN_COUNT` tokens on each side. */
interface TextDifference {
  prefix: string;
  removedText: string;
  addedText: string;
  suffix: string;
}

function countCommonTokens(first: string[], second: string[]): number {
  const index = first.findIndex((token, tokenIndex) => token !== second[tokenIndex]);
  return index === -1 ? first.length : index;
}

/** Returns the span from the first to the last token in which the two texts differ. */
export function getTextDifference(previousText: string, currentText: string): TextDifference {
  const previous: string[] = previousText.match(TOKEN_PATTERN) ?? [];
  const current: string[] = currentText.match(TOKEN_PATTERN) ?? [];
  const prefixCount = countCommonTokens(previous, current);
  const suffixCount = countCommonTokens(
    previous.slice(prefixCount).reverse(),
    current.slice(prefixCount).reverse(),
  );
  const prefix = current.slice(0, prefixCount).slice(-CONTEXT_TOKEN_COUNT).join('');
  const suffix = current
    .slice(current.length - suffixCount)
    .slice(0, CONTEXT_TOKEN_COUNT)
    .join('');
  return {
    prefix: prefixCount > CONTEXT_TOKEN_COUNT ? `…${prefix}` : prefix,
    removedText: previous.slice(prefixCount, previous.length - suffixCount).join(''),
    addedText: current.slice(prefixCount, current.length - suffixCount).join(''),
    suffix: suffixCount > CONTEXT_TOKEN_COUNT ? `${suffix}…` : suffix,
  };
}
