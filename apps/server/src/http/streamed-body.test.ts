import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { PassThrough } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { emptyDesk } from '../testing/test-desk';
import { createHttp } from './server';
import { bodyOf, takeBodiesAsStreams } from './streamed-body';

const chunksOf = (incoming) => bodyOf(incoming, Infinity, () => new Refusal(refusals.tooLarge));

const readers = {
  'leaves its loop': async (incoming) => {
    for await (const chunk of chunksOf(incoming)) if (chunk.length > 0) break;
  },
  'asks for no more': (incoming) => chunksOf(incoming)[Symbol.asyncIterator]().next(),
  'pipes it to a parser that has stopped': ({ raw }) => once(raw.pipe(new PassThrough()), 'readable'),
};

it.each(Object.keys(readers))(
  'answers the next request of a connection after a route fails in the middle of a body and %s',
  async (reader) => {
    const mount = (http) =>
      http.register(async (scope) => {
        takeBodiesAsStreams(scope);
        scope.put('/file', async (incoming) => {
          await readers[reader](incoming);
          throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
        });
      });
    const http = await createHttp((await emptyDesk()).desk, { features: [{ mount }] });
    const url = `${await http.listen({ host: '127.0.0.1', port: 0 })}/file`;
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => (agent.destroy(), http.close()));

    const answers = [];
    for (let count = 0; count < 2; count++) {
      const put = request(url, { agent, method: 'PUT' }).end(Buffer.alloc(1_000_000));
      const [answer] = await once(put, 'response');
      answers.push([answer.statusCode, answer.socket.localPort]);
      await answer.toArray();
    }
    expect(answers[0]).toEqual([507, expect.any(Number)]);
    expect(answers[1]).toEqual(answers[0]);
  },
);
