import { createHash, randomBytes } from 'node:crypto';

/** 192 random bits, safe in a URL. */
export const newToken = (): string => randomBytes(24).toString('base64url');

export const sha256 = (content: string | Buffer): string =>
  createHash('sha256').update(content).digest('hex');
