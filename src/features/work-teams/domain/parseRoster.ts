import type { RosterEntry } from './workTeams';

const LIST_NUMBERS = /^[ \t]*\d+[.)、,，\t ]+/gm;
const WORKER_SEPARATOR = /[\r\n;；、]/;
/** A space separates only after a Chinese name, since other names contain spaces. */
const COLUMN_SEPARATOR = /[,，\t]|(?<=[\u3400-\u9fff]{2})\s/;

/** Reads typed or pasted lines of `name, trade`. The trade and a leading row number are optional. */
export function parseRoster(text: string): RosterEntry[] {
  return text
    .replace(LIST_NUMBERS, '')
    .split(WORKER_SEPARATOR)
    .flatMap(line => {
      const [name, ...tradeParts] = line
        .split(COLUMN_SEPARATOR)
        .map(column => column.trim())
        .filter(column => column !== '');
      return name ? [{ name, trade: tradeParts.join(', ') }] : [];
    });
}
