import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ModelAnswer {
  status?: number;
  headers?: Record<string, string>;
  /** Sent as JSON unless it is text. Left out, the request is never answered. */
  body?: unknown;
}

export interface ModelServer {
  baseUrl: string;
  requests: { url?: string; headers: IncomingHttpHeaders; body: unknown }[];
  answer: ModelAnswer;
  close(this: void): void;
}

/** Stands in for a model's HTTP API on loopback. It records each request and gives whatever `answer` holds. */
export async function startModelServer(answer: ModelAnswer): Promise<ModelServer> {
  const server = createServer((request, response) => {
    void json(request).then((sent) => {
      model.requests.push({ url: request.url, headers: request.headers, body: sent });
      const { status = 200, headers, body } = model.answer;
      if (body === undefined) return;
      response.writeHead(status, { 'content-type': 'application/json', ...headers });
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    });
  });
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const model: ModelServer = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests: [],
    answer,
    close: () => server.close().closeAllConnections(),
  };
  return model;
}

export function completion(message: object, finishReason: string = 'stop'): ModelAnswer {
  const choice = { index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason };
  return { body: { id: 'chatcmpl-1', object: 'chat.completion', created: 1, model: 'm', choices: [choice] } };
}

export function anthropicMessage(content: object[], stopReason: string = 'end_turn'): ModelAnswer {
  const usage = { input_tokens: 10, output_tokens: 10 };
  return {
    body: {
      id: 'msg_1',
      type: 'message',
      role: 'assistant',
      model: 'm',
      content,
      stop_reason: stopReason,
      usage,
    },
  };
}
