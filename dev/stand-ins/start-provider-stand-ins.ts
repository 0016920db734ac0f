export interface ProviderStandIns {
  /** Server settings that point the backup routes at the stand-ins. */
  environment: Record<string, string>;
  close(): Promise<void>;
}

interface ProviderStandInOptions {
  /** The address at which the app reaches the server, for OAuth callbacks. */
  serverUrl: string;
  /** The interface that the server listens on. */
  host: string;
}

export async function startProviderStandIns(
  _options: ProviderStandInOptions,
): Promise<ProviderStandIns> {
  return { environment: {}, close: async () => {} };
}
