import { normalizeCode } from './text';

export const INVITE_CODE_LENGTH = 8;

/** Reads a typed code, or the code in a pasted invite link or message. */
export function parseInviteCode(text: string): string {
  return normalizeCode(/\/join\/(\w+)/.exec(text)?.[1] ?? text);
}
