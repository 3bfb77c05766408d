import { v4 } from 'uuid';

/** The browser's own `randomUUID` is missing over plain HTTP. */
export function newId(): string {
  return v4();
}
