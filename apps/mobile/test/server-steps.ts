export function respondOnce(services, status, body?, headers?) {
  const response = new Response(JSON.stringify(body), { status, headers });
  services.server.fetch.mockResolvedValueOnce(response);
}

/** The next request ends only when it is aborted. */
export function stallOnce(services) {
  services.server.fetch.mockImplementationOnce(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
}

export function getLastRequestBody(services) {
  return JSON.parse(services.server.fetch.mock.lastCall[1].body);
}
