import Encoding from 'encoding-japanese';
import Papa from 'papaparse';

import { FILE_LIMITS, FileRefusal } from '../file-refusal';
import { LIMITS } from '../limits';
import type { Task } from '../task';
import { findLayout, HEAD_ROWS, knownHeaderCount, type Layout } from './layout';

export interface TableRow {
  /** The physical line on which the row starts, from 1. */
  line: number;
  cells: string[];
  /** A quote is left open or misplaced, so the row may have swallowed those below it. */
  hasBadQuotes: boolean;
}

/** A file's rows that hold anything, the title and header among them. */
export interface Table extends Layout {
  rows: TableRow[];
}

const DELIMITERS = [',', '\t', ';', '|'];
const ESCAPE = 0x1b;
const HEAD_LENGTH = 64 * 1024;
const CHUNK_LENGTH = 256 * 1024;
// An unfinished row is parsed again with each chunk. No session fills even two.
const MOST_CHUNKS_PER_ROW = 4;
// Leaves room for titles and total rows beside a full ledger.
const MOST_ROWS = LIMITS.sessions * 1.2;
// The height of a spreadsheet, which may save all of its empty rows.
const MOST_LINES = 2 ** 20;

const decode = (bytes: Uint8Array): string => {
  const from = Encoding.detect(bytes, ['UTF16', 'UTF8', 'SJIS']);

  // An escape code makes UTF-8 pass for Shift_JIS, which would garble every name.
  if (!from || (from === 'SJIS' && bytes.includes(ESCAPE))) throw new FileRefusal('notText');
  return Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
};

const holdsAnything = (cells: string[]): boolean => cells.some((cell) => cell.trim() !== '');

/** The delimiter is the one under which the file's first rows read best as a ledger. */
const findDialect = (text: string): { delimiter: string; layout: Layout } => {
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEAD_LENGTH), { delimiter, newline: '\n' });
    const layout = findLayout(data.filter(holdsAnything).slice(0, HEAD_ROWS));

    return layout ? [{ delimiter, layout, known: knownHeaderCount(layout.headers ?? []) }] : [];
  }).sort((a, b) => b.known - a.known || b.layout.roles.length - a.layout.roles.length);

  if (!best) throw new FileRefusal('notLedger');
  return best;
};

const lineCount = (cells: string[]): number => cells.join('').split('\n').length;

function* parseRows(text: string, delimiter: string): Task<TableRow[]> {
  const rows: TableRow[] = [];
  let line = 1;
  let read = 0;
  let chunksInRow = 0;
  let paused: Papa.Parser | undefined;

  const takeChunk = ({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
    const faulty = new Set(errors.map((error) => error.row));

    data.forEach((cells, index) => {
      if (holdsAnything(cells)) rows.push({ line, cells, hasBadQuotes: faulty.has(index) });
      line += lineCount(cells);
    });
    read += CHUNK_LENGTH;
    chunksInRow = data.length > 0 ? 0 : chunksInRow + 1;
    parser.pause();
    paused = parser;
  };

  // The typings allow chunks for files only; the parser cuts a string in the same way.
  const config = { delimiter, newline: '\n', chunkSize: CHUNK_LENGTH, chunk: takeChunk };
  Papa.parse(text, config as Papa.ParseConfig);

  while (paused) {
    if (rows.length > MOST_ROWS || line > MOST_LINES + MOST_ROWS) {
      throw new FileRefusal('tooManySessions');
    }
    if (chunksInRow > MOST_CHUNKS_PER_ROW) throw new FileRefusal('endlessRow', String(line));
    yield Math.min(1, read / text.length);
    const parser: Papa.Parser = paused;

    paused = undefined;
    parser.resume();
  }
  return rows;
}

/** Throws a `FileRefusal` unless the file looks like a ledger. */
export function* readTable(bytes: Uint8Array): Task<Table> {
  if (bytes.length === 0) throw new FileRefusal('notLedger');
  if (bytes.length > FILE_LIMITS.csvBytes) throw new FileRefusal('tooLarge');

  // Files that were joined or edited by hand mix their line endings.
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const { delimiter, layout } = findDialect(text);

  return { ...layout, rows: yield* parseRows(text, delimiter) };
}
