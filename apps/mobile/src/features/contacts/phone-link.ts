const extension = /(?:ext(?:ension)?|x|#|,|;)[\s.:=]*(\d+)\s*$/i;

/** What the phone dials. An extension follows a pause, since its digits would otherwise make another number. */
export function phoneLink(phone: string): string {
  const found = extension.exec(phone);
  const number = phone
    .slice(0, found?.index)
    .replace('(0)', '')
    .replace(/[^\d+]/g, '');
  return found ? `tel:${number},${found[1]}` : `tel:${number}`;
}
