import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';

import {
  assertSupportedFormat,
  BACKUP_FORMAT_NAME,
  backupHeaderSchema,
  createRefusal,
  MAX_VALUE_BYTES,
} from '@/models/backup/backupFormat';
import { DomainError } from '@/models/DomainError';

import { LINE_FEED_BYTE } from './readLines';

// The token handler runs millions of times, and each use of an import costs a property lookup without a JIT.
const { COLON, LEFT_BRACE, LEFT_BRACKET, RIGHT_BRACE, RIGHT_BRACKET } = TokenType;

const MAX_NESTING_DEPTH = 8;
const MAX_VALUE_TOKEN_COUNT = 10_000;
const SIZE_CHECK_INTERVAL_BYTES = 32 * 1024;

const HEADER_KEYS = Object.keys(backupHeaderSchema.shape);
const ROOT_KEYS = [...HEADER_KEYS, 'tables', 'files'];
const COMMA_BYTE = 0x2c;
const ROW_DEPTH = 3;
const FILE_DEPTH = 2;

// Holds the longest text of a record. Without a buffer the parser drops every U+FEFF inside a string.
const STRING_BUFFER_BYTES = 128 * 1024;

/** The values that one batch of lines completed. */
export interface ParsedValues {
  rowsByTable: Map<string, unknown[]>;
  files: unknown[];
}

export interface DocumentParser {
  parseLines: (lines: Uint8Array[]) => ParsedValues;
  /** Returns whether `format` and `schemaVersion` have been read. */
  isFormatKnown: () => boolean;
  /** Refuses an incomplete document, and returns its unvalidated header members. */
  finishParsing: () => Record<string, unknown>;
}

function createEmptyValues(): ParsedValues {
  return { rowsByTable: new Map(), files: [] };
}

function addRow({ rowsByTable }: ParsedValues, tableName: string, row: unknown): void {
  const rows = rowsByTable.get(tableName);
  if (rows) rows.push(row);
  else rowsByTable.set(tableName, [row]);
}

function createLimitRefusal(unit: string, limit: number): DomainError {
  return createRefusal('limitExceeded', `Expected at most ${limit} ${unit}, found more`);
}

/** Returns the value of a line that is exactly one JSON value and a comma, and undefined for any other line. */
function parseElementLine(decoder: TextDecoder, line: Uint8Array): unknown {
  if (line[line.length - 1] !== LINE_FEED_BYTE || line[line.length - 2] !== COMMA_BYTE) return undefined;
  try {
    return JSON.parse(decoder.decode(line.subarray(0, -2)));
  } catch {
    // The line may be part of a larger value. If it is malformed, the tokenizer reports that.
    return undefined;
  }
}

/** Splits a backup into values without holding the document, and refuses bad syntax and input beyond the limits. */
export function createDocumentParser(): DocumentParser {
  const parser = new TokenParser();
  const tokenizer = new Tokenizer({ stringBufferSize: STRING_BUFFER_BYTES });
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  const rootKeys = new Set<string>();
  const headerMembers: Record<string, unknown> = {};
  let values = createEmptyValues();
  let depth = 0;
  let previousTokenValue: unknown;
  let valueByteCount = 0;
  let valueTokenCount = 0;
  let isAtLineStart = true;
  /** Collects an element of the array that the latest value belongs to. Null after a header member. */
  let addElement: ((element: unknown) => void) | null = null;

  function isFormatKnown(): boolean {
    return 'format' in headerMembers && 'schemaVersion' in headerMembers;
  }

  function addRootKey(key: string): void {
    if (!ROOT_KEYS.includes(key) || rootKeys.has(key)) {
      const cause = headerMembers.format === BACKUP_FORMAT_NAME ? 'malformedFile' : 'foreignFile';
      throw createRefusal(cause, `Expected each of the root keys ${ROOT_KEYS.join(', ')} once, found another`);
    }
    rootKeys.add(key);
  }

  function runParser(operation: () => void): void {
    try {
      operation();
    } catch (error) {
      if (error instanceof DomainError) throw error;
      throw createRefusal(rootKeys.size > 0 ? 'malformedFile' : 'foreignFile', 'Expected UTF-8 JSON, found bad syntax');
    }
  }

  tokenizer.onToken = (parsedToken) => {
    const { token } = parsedToken;
    if (depth === 0 && token !== LEFT_BRACE) {
      throw createRefusal('foreignFile', 'Expected an object at the root, found another value');
    }
    if (token === LEFT_BRACE || token === LEFT_BRACKET) depth++;
    else if (token === RIGHT_BRACE || token === RIGHT_BRACKET) depth--;
    else if (depth === 1 && token === COLON) addRootKey(String(previousTokenValue));
    previousTokenValue = parsedToken.value;

    if (depth > MAX_NESTING_DEPTH) throw createLimitRefusal('nesting levels', MAX_NESTING_DEPTH);
    if (++valueTokenCount > MAX_VALUE_TOKEN_COUNT) throw createLimitRefusal('tokens in a value', MAX_VALUE_TOKEN_COUNT);
    parser.write(parsedToken);
  };

  // Selecting by depth is faster than the parser's `paths` option, which matches a selector against every cell.
  parser.onValue = ({ key, value, parent, stack }) => {
    if (stack.length > ROW_DEPTH) return;
    const rootKey = stack[1]?.key;
    if (rootKey === 'tables' && stack.length === ROW_DEPTH && Array.isArray(parent)) {
      const tableName = String(stack[2]?.key);
      addElement = (row) => addRow(values, tableName, row);
      // Taking the value out of its parent keeps the parser from accumulating the document.
      addElement(parent.pop());
    } else if (rootKey === 'files' && stack.length === FILE_DEPTH && Array.isArray(parent)) {
      addElement = (file) => values.files.push(file);
      addElement(parent.pop());
    } else if (stack.length === 1 && HEADER_KEYS.includes(String(key))) {
      addElement = null;
      headerMembers[String(key)] = value;
      if (isFormatKnown()) assertSupportedFormat(headerMembers);
    } else {
      return;
    }
    valueByteCount = 0;
    valueTokenCount = 0;
  };

  // The app writes one element per line. After an element and its comma, a further such line leaves the tokenizer's
  // state as it is, so the native JSON.parse, which is many times faster without a JIT, can read it instead.
  function parseLine(line: Uint8Array): void {
    const isBetweenElements = isAtLineStart && valueTokenCount === 1 && previousTokenValue === ',';
    const element = isBetweenElements ? parseElementLine(decoder, line) : undefined;
    if (addElement && element !== undefined) return addElement(element);

    for (let offset = 0; offset < line.length; offset += SIZE_CHECK_INTERVAL_BYTES) {
      const bytes = line.subarray(offset, offset + SIZE_CHECK_INTERVAL_BYTES);
      valueByteCount += bytes.length;
      runParser(() => tokenizer.write(bytes));
      if (valueByteCount > MAX_VALUE_BYTES) throw createLimitRefusal('bytes in a value', MAX_VALUE_BYTES);
    }
    isAtLineStart = line[line.length - 1] === LINE_FEED_BYTE;
  }

  return {
    parseLines(lines) {
      values = createEmptyValues();
      lines.forEach(parseLine);
      return values;
    },
    isFormatKnown,
    finishParsing() {
      if (parser.isEnded) return headerMembers;
      if (depth > 0) throw createRefusal('truncatedFile', `Expected the input to end at depth 0, found depth ${depth}`);
      // Ending the tokenizer refuses a pending token, such as a lone number.
      runParser(() => tokenizer.end());
      throw createRefusal('emptyFile', 'Expected an object, found no token');
    },
  };
}
