import { on, once } from 'node:events';
import {
  CALL_CREDENTIALS_PATH,
  callCredentialSchema,
  getCallSocketUrl,
  serverFrameSchema,
  type AssistantTurn,
  type ChatRequest,
  type ClientFrame,
  type ServerFrame,
} from '@habit/core';
import { WebSocket } from 'ws';

export async function requestCallCredential(serverUrl: string, sessionToken: string) {
  const response = await fetch(serverUrl + CALL_CREDENTIALS_PATH, {
    method: 'POST',
    headers: { authorization: `Bearer ${sessionToken}` },
  });
  if (!response.ok) throw new Error(`POST ${CALL_CREDENTIALS_PATH} responded ${response.status}`);
  return callCredentialSchema.parse(await response.json()).credential;
}

/** Opens the call socket of the server at `serverUrl`, without authenticating. */
export async function openCallSocket(serverUrl: string) {
  const socket = new WebSocket(getCallSocketUrl(serverUrl));
  const messages = on(socket, 'message', { close: ['close'] }) as AsyncIterator<[Buffer], void>;
  const decodeFrame = (data: Buffer) => serverFrameSchema.parse(JSON.parse(data.toString()));
  const sendFrame = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
  socket.on('message', (data: Buffer) => {
    if (decodeFrame(data).type === 'ping') sendFrame({ type: 'pong' });
  });
  await once(socket, 'open');

  /** Resolves with the next frame other than `ping`. */
  async function receiveFrame(): Promise<ServerFrame> {
    const message = await messages.next();
    if (message.done) throw new Error('The call socket closed without an end frame');
    const frame = decodeFrame(message.value[0]);
    return frame.type === 'ping' ? receiveFrame() : frame;
  }

  function exchangeFrame(frame: ClientFrame): Promise<ServerFrame> {
    sendFrame(frame);
    return receiveFrame();
  }

  async function requestTurn(request: ChatRequest): Promise<AssistantTurn> {
    const frame = await exchangeFrame({ type: 'turnRequest', request });
    if (frame.type !== 'turn') throw new Error(`Expected turn, received ${JSON.stringify(frame)}`);
    return frame.turn;
  }

  return { socket, receiveFrame, exchangeFrame, requestTurn };
}

/** Opens an authenticated call. The caller closes its `socket`. */
export async function openCall(serverUrl: string, sessionToken: string) {
  const credential = await requestCallCredential(serverUrl, sessionToken);
  const call = await openCallSocket(serverUrl);
  const frame = await call.exchangeFrame({ type: 'authenticate', credential });
  if (frame.type !== 'ready') throw new Error(`Expected ready, received ${JSON.stringify(frame)}`);
  return call;
}

/** Returns the assistant's turn for `request`, over a call that is opened for it alone. */
export async function requestCallTurn(
  serverUrl: string,
  sessionToken: string,
  request: ChatRequest,
): Promise<AssistantTurn> {
  const call = await openCall(serverUrl, sessionToken);
  try {
    return await call.requestTurn(request);
  } finally {
    call.socket.close();
  }
}
