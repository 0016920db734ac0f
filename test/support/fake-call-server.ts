/** Returns a turn that marks Walk done on `date`. */
export function buildMarkTurn(date: string, id = 'call-1') {
  const toolCall = { id, name: 'setMark', arguments: { habitName: 'Walk', date, state: 'done' } };
  return { text: '', toolCalls: [toolCall] };
}

/** Returns a `WebSocket` class and a `fetch` whose server side a test controls. */
export function createFakeCallServer() {
  const sockets: FakeWebSocket[] = [];

  class FakeWebSocket {
    sentFrames = [];
    isClosed = false;
    onopen;
    onmessage;
    onclose;

    constructor(url: string) {
      sockets.push(Object.assign(this, { url }));
    }

    send(text: string) {
      this.sentFrames.push(JSON.parse(text));
    }

    close() {
      this.isClosed = true;
    }
  }

  const sendFrame = (frame) => sockets.at(-1)?.onmessage({ data: JSON.stringify(frame) });

  return {
    WebSocket: FakeWebSocket,
    fetch: async () => new Response(JSON.stringify({ credential: 'secret' }), { status: 201 }),
    sockets,
    sendFrame,
    sendTurn: (turn) => sendFrame({ type: 'turn', turn: { toolCalls: [], ...turn } }),
    acceptCall() {
      sockets.at(-1)?.onopen();
      sendFrame({ type: 'ready' });
    },
    dropConnection: () => sockets.at(-1)?.onclose(),
  };
}
