const titles = /^(?:mr|mrs|ms|miss|mx|dr|prof|herr|frau)\.? /i;
const notAPerson =
  /[@\d_]|\b(?:team|support|info|admin|sales|office|service|accounts?|mail|no-?reply|inc|ltd|llc|gmbh)\b/i;

/** What to call someone in a greeting, or undefined where the name is an address or a firm's. */
export function givenName(fullName: string): string | undefined {
  const name = fullName.replace(/\(.*\)|["“”]/g, '').trim();
  if (!name || notAPerson.test(name)) return undefined;
  // Directories write "Okafor, Amara".
  const inOrder = /^[^, ]+, (?!jr|sr|phd|md)(.+)$/i.exec(name)?.[1] ?? name;
  const [first = ''] = inOrder.split(/[ ,.]/);
  if (titles.test(inOrder) || /^\p{L}$|\p{Lo}/u.test(first)) return inOrder;
  const oneCase = first === first.toLowerCase() || (first === first.toUpperCase() && first.length > 2);
  return oneCase ? first.charAt(0).toUpperCase() + first.slice(1).toLowerCase() : first;
}
