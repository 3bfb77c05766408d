import PostalMime from 'postal-mime';

interface StructuredHeader {
  parsed: { value: string; params: Record<string, string | undefined> };
  multipart?: string | false;
}

interface MimePart {
  contentType: StructuredHeader;
  contentDisposition: StructuredHeader;
  parentNode?: MimePart;
}

/**
 * Apple Mail and Thunderbird send an attached text file as an inline part, which postal-mime would run into
 * the message. It has no option for that, so this replaces its internal test; intake.test.ts notices if that moves.
 */
export class MimeParser extends PostalMime {
  private hasText = false;

  isInlineTextNode({ contentType, contentDisposition, parentNode }: MimePart): boolean {
    const [type, disposition] = [contentType.parsed, contentDisposition.parsed];
    if (disposition.value === 'attachment' || !/^text\/(plain|html)$/.test(type.value)) return false;
    const isNamed = Boolean(disposition.params.filename ?? type.params.name);
    if (isNamed && this.hasText && parentNode?.contentType.multipart === 'mixed') return false;
    this.hasText = true;
    return true;
  }
}
