import { isElement, type MailNode } from './mail-tree';

interface Gap {
  /** Line breaks since the last thing that could be seen. Two make an empty line. */
  breaks: number;
  /** Where they stand, in case nothing follows them. */
  places: [siblings: MailNode[], index: number][];
}

/** Leaves at most one empty line in a row, and none at either end: a phone has no room for more. */
export function closeGaps(nodes: MailNode[]): void {
  const gap: Gap = { breaks: 2, places: [] };
  narrow(nodes, gap);
  for (const [siblings, index] of gap.places) siblings[index] = '';
}

function narrow(nodes: MailNode[], gap: Gap): void {
  nodes.forEach((node, index) => {
    const breaks = breaksIn(node);
    if (breaks > 0 && gap.breaks >= 2) nodes[index] = '';
    else if (breaks > 0)
      Object.assign(gap, { breaks: gap.breaks + breaks, places: [...gap.places, [nodes, index]] });
    else if (isElement(node) && node.children.length > 0) narrow(node.children, gap);
    else if (canBeSeen(node)) Object.assign(gap, { breaks: 0, places: [] });
  });
}

function breaksIn(node: MailNode): number {
  if (!isElement(node)) return 0;
  if (node.tag === 'br') return 1;
  return (node.tag === 'p' || node.tag === 'div') && !holds(node, canBeSeen) && holds(node, takesALine)
    ? 2
    : 0;
}

function canBeSeen(node: MailNode): boolean {
  return isElement(node) ? node.tag === 'img' || node.tag === 'hr' : /\S/.test(node);
}

function takesALine(node: MailNode): boolean {
  return isElement(node) ? node.tag === 'br' : node.includes('\u00a0');
}

function holds(node: MailNode, matches: (node: MailNode) => boolean): boolean {
  return matches(node) || (isElement(node) && node.children.some((child) => holds(child, matches)));
}
