/** Passes a stream on, and throws `tooLarge()` at the first byte past the limit. */
export async function* atMost(
  bytes: number,
  source: AsyncIterable<Uint8Array>,
  tooLarge: () => Error,
): AsyncIterable<Uint8Array> {
  let size = 0;
  for await (const chunk of source) {
    size += chunk.length;
    if (size > bytes) throw tooLarge();
    yield chunk;
  }
}
