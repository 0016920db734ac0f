import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

type Responder = (response: ServerResponse, requestBody: unknown) => void;

export function respondWithJson(statusCode: number, body: unknown): Responder {
  return (response) => {
    response.writeHead(statusCode, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  };
}

export function respondWithMessage(message: object): Responder {
  return respondWithJson(200, { choices: [{ message: { role: 'assistant', ...message } }] });
}

export function respondWithToolCall(name: string, argumentsJson: string): Responder {
  return respondWithMessage({
    content: null,
    tool_calls: [{ id: 'call_0', type: 'function', function: { name, arguments: argumentsJson } }],
  });
}

/** Starts an OpenAI-compatible server on the loopback interface, for the current test. */
export async function startLlmStandIn(respond: Responder) {
  const requests: { url?: string; authorization?: string; body: unknown }[] = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ url: request.url, authorization: request.headers.authorization, body });
    respond(response, body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, requests };
}
