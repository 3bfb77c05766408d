import { Assembler } from 'stream-json/core/assembler.js';
import { jsonParser, type Token } from 'stream-json/core/parser.js';
import { importLimits } from '@desk/core/model/import';
import { reasonOf } from '../../../config/operator-error';
import { linesOf } from './text';
import { tooLong, unreadable } from './unreadable';

/** A value of the file, or why a line holds none. `list` names the list that it stood in. */
export type Found = { where: string } & ({ value: unknown; list?: string } | { problem: string });

/** Whether an entry of a list under the top object's key can be understood without that object. */
export type StandsAlone = (list: string, entry: unknown) => boolean;

const deepest = 100;

/** True when a whole value fills the first line and more follows. */
export function hasValuePerLine(start: string): boolean {
  const [, first = ''] = /^\s*(\{.*)[\r\n]\s*\S/.exec(start) ?? [];
  return 'value' in parsedLine(first, '');
}

export async function* valuesOfLines(chunks: AsyncIterable<string>): AsyncGenerator<Found[]> {
  let number = 0;
  for await (const lines of linesOf(chunks))
    yield lines.flatMap((line) => (++number && line.trim() ? parsedLine(line, `line ${number}`) : []));
}

/** Hands over the entries of long lists one by one, and then what is left of each top value. */
export async function* valuesOfDocument(
  chunks: AsyncIterable<string>,
  standsAlone: StandsAlone,
): AsyncGenerator<Found[]> {
  const options = { jsonStreaming: true, streamValues: false, maxDepth: deepest };
  const tokenize = jsonParser(options) as (text: string) => { values?: Token[] };
  const tree = new Assembler();
  let [count, held, lines] = [0, 0, 1];

  function* valuesIn(tokens: Token[]): Generator<Found> {
    for (const token of tokens) {
      const { current, depth } = tree.consume(token);
      if (depth > 2 || (token.name !== 'endObject' && token.name !== 'endArray')) continue;
      const [list] = tree.path;
      if (depth === 0) yield { value: current, where: `record ${count + 1}` };
      else if (!Array.isArray(current)) continue;
      else if (depth === 1) yield { value: current.pop(), where: `record ${++count}` };
      else if (typeof list === 'string' && standsAlone(list, current.at(-1)))
        yield { value: current.pop(), list, where: `record ${++count}` };
      else continue;
      held = 0;
    }
  }

  for await (const chunk of chunks) {
    if ((held += chunk.length) > importLimits.record) throw tooLong(`Record ${count + 1}`);
    const firstLine = lines;
    lines += chunk.split('\n').length - 1;
    let tokens;
    try {
      tokens = tokenize(chunk).values ?? [];
    } catch (error) {
      throw unreadable(`The JSON is broken between lines ${firstLine} and ${lines}. ${reasonOf(error)}`);
    }
    yield [...valuesIn(tokens)];
  }
  if (tree.depth > 0) throw unreadable(`The JSON breaks off in line ${lines}. The file may be cut short.`);
}

function parsedLine(line: string, where: string): Found {
  try {
    return { where, value: JSON.parse(line) };
  } catch (error) {
    return { where, problem: `The line is not JSON. ${reasonOf(error)}` };
  }
}
