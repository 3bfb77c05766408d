import { SaxesParser } from 'saxes';
import { providerLimits } from '@desk/core/model/provider';

class PastLimit extends Error {}

/**
 * Anyone can post XML here, and the DOM parser behind SAML takes hours over a megabyte that is broken
 * or crowded. So this strict and linear reading comes first. The answer completes "The metadata …".
 */
export function xmlProblem(xml: string): string | undefined {
  const { xmlNodes, xmlDepth, xmlAttributes } = providerLimits;
  let [nodes, depth, attributes] = [0, 0, 0];
  const refuse = (problem: string): never => {
    throw new PastLimit(problem);
  };
  const countNode = (): unknown => ++nodes > xmlNodes && refuse(`has over ${xmlNodes} elements`);

  const parser = new SaxesParser();
  parser.on('doctype', () => refuse('has a DOCTYPE'));
  parser.on('opentagstart', () => ++depth > xmlDepth && refuse(`is nested over ${xmlDepth} deep`));
  parser.on('closetag', () => depth--);
  parser.on(
    'attribute',
    () => ++attributes > xmlAttributes && refuse(`has over ${xmlAttributes} attributes`),
  );
  for (const node of ['opentag', 'comment', 'cdata', 'processinginstruction'] as const)
    parser.on(node, countNode);
  try {
    parser.write(xml.trim()).close();
    return undefined;
  } catch (error) {
    return error instanceof PastLimit ? error.message : 'is not well-formed XML';
  }
}
