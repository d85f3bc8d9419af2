import { JSONParser, type ParsedTokenInfo, TokenType } from '@streamparser/json';

import { MAX_NESTING_DEPTH, MAX_VALUE_LENGTH } from '@/lib/backup/backupFormat';
import { InvalidBackupError } from '@/lib/backup/invalidBackupError';

/** The nesting depths of a top-level member and of an item in it. */
const MEMBER_DEPTH = 1;
const ITEM_DEPTH = 2;

export type JsonListener = {
  /** A top-level member begins. An array or object is passed empty, and its items follow through onItem. */
  onMember: (name: string, value: unknown) => void;
  onItem: (memberName: string, key: string, value: unknown) => void;
};

export type JsonStream = { write: (chunk: Uint8Array) => void; end: () => void };

function getShallowValue({ token, value }: ParsedTokenInfo): unknown {
  if (token === TokenType.LEFT_BRACE) return {};
  return token === TokenType.LEFT_BRACKET ? [] : value;
}

function getDepthChange(token: TokenType): number {
  if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) return 1;
  return token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET ? -1 : 0;
}

function assertValueLength(length: number): void {
  if (length > MAX_VALUE_LENGTH) {
    throw new InvalidBackupError('valueTooLarge', `a value is longer than ${MAX_VALUE_LENGTH} bytes`);
  }
}

/** Parses one JSON object from UTF-8 chunks, and holds no more than one item in memory. */
export function createJsonStream({ onMember, onItem }: JsonListener): JsonStream {
  const parser = new JSONParser({ paths: ['$.*.*'], keepStack: false });
  let depth = 0;
  let memberName = '';
  let isAfterColon = false;
  /** A lower bound on the size of the unfinished item: the chunks in which no item began or ended. */
  let itemByteLength = 0;
  let hasItemBoundary = false;

  parser.onToken = (tokenInfo) => {
    const { token, value } = tokenInfo;
    if (depth === 0 && token !== TokenType.LEFT_BRACE) {
      throw new InvalidBackupError('notABackup', 'the top-level value is not an object');
    }
    if (typeof value === 'string') assertValueLength(value.length);

    if (depth === MEMBER_DEPTH && isAfterColon) onMember(memberName, getShallowValue(tokenInfo));
    else if (depth === MEMBER_DEPTH && token === TokenType.STRING) memberName = String(value);
    isAfterColon = token === TokenType.COLON;

    if (depth <= ITEM_DEPTH) hasItemBoundary = true;
    depth += getDepthChange(token);
    if (depth > MAX_NESTING_DEPTH) {
      throw new InvalidBackupError('nestingTooDeep', `nesting is deeper than ${MAX_NESTING_DEPTH} levels`);
    }
  };
  parser.onValue = ({ key, value }) => onItem(memberName, String(key), value);
  parser.onError = (error) => {
    if (error instanceof InvalidBackupError) throw error;
    throw new InvalidBackupError('damagedRecord', `not valid UTF-8 JSON: ${error.message.slice(0, 200)}`);
  };

  return {
    write(chunk) {
      hasItemBoundary = false;
      parser.write(chunk);
      itemByteLength = hasItemBoundary ? 0 : itemByteLength + chunk.length;
      assertValueLength(itemByteLength);
    },
    end() {
      if (!parser.isEnded) throw new InvalidBackupError('incomplete', 'the file ends before its JSON does');
    },
  };
}
