import { crc32 } from 'node:zlib';

/** A short search facet for a value of any length. Two values may share one, since SQL filters again. */
export function facet(kind: string, value: string): string {
  return kind + (crc32(value) % 36 ** 3).toString(36).padStart(3, '0');
}
