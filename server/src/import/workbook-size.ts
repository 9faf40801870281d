import { Readable } from 'node:stream';
import { Parse, type Entry } from 'unzipper-esm';
import { FileRefusal } from './causes';
import { MAX_CELLS, MAX_UNPACKED_BYTES } from './limits';

// The address of a row (`r="7"`) or a cell (`r="C7"`), and whether the tag is an empty cell's.
const ADDRESS = /\br\s*=\s*["']([A-Z]{0,9})([^"']{0,20})["']((?: s="\d+")?(?: t="\w+")? ?\/>)?/g;

const columnNumber = (letters: string) =>
  Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills every gap, so one stray cell far away costs it the whole rectangle. */
function cellCounter() {
  let [isSheet, rows, filledRows, filledColumns] = [false, 0, 0, 0];
  const spanned = () => Math.max(rows, filledRows * filledColumns);
  /** How many cells the next whole tags of a part add. */
  return (tags: string): number => {
    isSheet ||= /<(\w+:)?sheetData\b/.test(tags);
    const before = spanned();
    for (const [, letters, digits, isEmpty] of isSheet ? tags.matchAll(ADDRESS) : []) {
      rows = Math.max(rows, Number(digits) || Infinity);
      if (!letters || isEmpty) continue;
      filledRows = rows;
      filledColumns = Math.max(filledColumns, columnNumber(letters));
    }
    return spanned() - before;
  };
}

/** Unpacks as the reader will, and stops as soon as it comes to too much. */
export const assertModest = (bytes: Buffer) =>
  new Promise((resolve, reject) => {
    let [declared, unpacked, cells] = [0, 0, 0];

    function measure(part: Entry & { vars: { uncompressedSize?: number } }): void {
      const countCells = cellCounter();
      let unfinishedTag = '';
      function check(): void {
        if (Math.max(declared, unpacked) <= MAX_UNPACKED_BYTES && cells <= MAX_CELLS) return;
        reject(new FileRefusal('workbook_too_large'));
        part.pause();
        archive.destroy();
      }
      // The reader sets aside what a part declares, and unpacks what it really holds.
      declared += part.vars.uncompressedSize ?? 0;
      part.on('error', reject);
      part.on('data', (piece: Buffer) => {
        unpacked += piece.length;
        const cut = piece.lastIndexOf('<');
        if (cut >= 0) {
          cells += countCells(unfinishedTag + piece.toString('latin1', 0, cut));
          unfinishedTag = '';
        }
        unfinishedTag += piece.toString('latin1', Math.max(cut, 0));
        check();
      });
      check();
    }

    const archive = Parse().on('entry', measure).on('error', reject).on('finish', resolve);
    Readable.from(bytes).pipe(archive);
  });
