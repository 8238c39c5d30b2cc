export const INVITE_CODE_LENGTH = 8;
/** A–Z and 2–9, less I and O, which read as 1 and 0. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const INVITE_CODE = new RegExp(`^[A-Z2-9]{${INVITE_CODE_LENGTH}}$`);

/** Reads a code typed in any case or width, with or without spaces and dashes. */
export const readInviteCode = (typed: string): string | undefined => {
  const code = typed
    .normalize('NFKC')
    .replace(/[\s\-‐−ー]/g, '')
    .toUpperCase();

  return INVITE_CODE.test(code) ? code : undefined;
};
