import { randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** Argon2id at OWASP's minimum, so that a whole shift can sign in at once. */
const cost = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they compose accented letters. */
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> =>
  hash(normalised(password), cost);

/** Sixteen characters with no look-alikes, in groups that can be read out. */
export function generatePassword(): string {
  const alphabet = 'abcdefghjkmnpqrstuvwxyz23456789';
  const group = () =>
    Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]);
  return Array.from({ length: 4 }, () => group().join('')).join('-');
}

let decoy: Promise<string> | undefined;

/** With no stored hash it does the same work, so that timing does not reveal which emails exist. */
export async function matchesPassword(
  storedHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  const decoyHash = await (decoy ??= hashPassword(generatePassword()));
  const matches = await verify(storedHash ?? decoyHash, normalised(password));
  return matches && Boolean(storedHash);
}

/** Also true of a common password padded with digits or signs, and of a repeated pattern. */
export async function isCommonPassword(password: string): Promise<boolean> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const whole = normalised(password).toLowerCase().replace(/\s/g, '');
  const core = whole.replace(/^\P{L}+|\P{L}+$/gu, '');
  const repeated = /^(.+?)\1+$/.exec(whole)?.[1];
  return (
    new Set(whole).size < 5 ||
    [whole, core, repeated].some(
      part => part && dictionary['passwords-common'].includes(part),
    )
  );
}
