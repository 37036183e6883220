import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';

import {
  assertSupportedFormat,
  BACKUP_FORMAT_NAME,
  backupHeaderSchema,
  createRefusal,
  MAX_VALUE_BYTES,
} from '@/models/backup/backupFormat';
import { DomainError } from '@/models/DomainError';

// The token handler runs millions of times, and each use of an import costs a property lookup without a JIT.
const { COLON, LEFT_BRACE, LEFT_BRACKET, RIGHT_BRACE, RIGHT_BRACKET } = TokenType;

const MAX_NESTING_DEPTH = 8;
const MAX_VALUE_TOKEN_COUNT = 10_000;

const HEADER_KEYS = Object.keys(backupHeaderSchema.shape);
const ROOT_KEYS = [...HEADER_KEYS, 'tables', 'files'];
const VALUE_PATHS = [...HEADER_KEYS.map((key) => `$.${key}`), '$.tables.*.*', '$.files.*'];

// Holds the longest text of a record. Without a buffer the parser drops every U+FEFF inside a string.
const STRING_BUFFER_BYTES = 128 * 1024;

/** The values that one chunk of the document completed. */
export interface ParsedValues {
  rowsByTable: Map<string, unknown[]>;
  files: unknown[];
}

export interface DocumentParser {
  parseChunk: (chunk: Uint8Array) => ParsedValues;
  /** Returns whether `format` and `schemaVersion` have been read. */
  isFormatKnown: () => boolean;
  /** Refuses an incomplete document, and returns its unvalidated header members. */
  finishParsing: () => Record<string, unknown>;
}

function createEmptyValues(): ParsedValues {
  return { rowsByTable: new Map(), files: [] };
}

function createLimitRefusal(unit: string, limit: number): DomainError {
  return createRefusal('limitExceeded', `Expected at most ${limit} ${unit}, found more`);
}

/** Splits a backup into values without holding the document, and refuses bad syntax and input beyond the limits. */
export function createDocumentParser(): DocumentParser {
  const parser = new TokenParser({ paths: VALUE_PATHS, keepStack: false });
  const tokenizer = new Tokenizer({ stringBufferSize: STRING_BUFFER_BYTES });
  const rootKeys = new Set<string>();
  const headerMembers: Record<string, unknown> = {};
  let values = createEmptyValues();
  let depth = 0;
  let previousTokenValue: unknown;
  let valueByteCount = 0;
  let valueTokenCount = 0;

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

  parser.onValue = ({ key, value, stack }) => {
    valueByteCount = 0;
    valueTokenCount = 0;
    const tableName = stack[2]?.key?.toString();
    if (tableName !== undefined) {
      const rows = values.rowsByTable.get(tableName) ?? [];
      rows.push(value);
      values.rowsByTable.set(tableName, rows);
    } else if (stack[1]?.key === 'files') {
      values.files.push(value);
    } else {
      headerMembers[String(key)] = value;
      if (isFormatKnown()) assertSupportedFormat(headerMembers);
    }
  };

  return {
    parseChunk(chunk) {
      values = createEmptyValues();
      valueByteCount += chunk.length;
      runParser(() => tokenizer.write(chunk));
      if (valueByteCount > MAX_VALUE_BYTES) throw createLimitRefusal('bytes in a value', MAX_VALUE_BYTES);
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
