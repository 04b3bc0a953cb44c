import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CHAT_CHANNEL, type ChatSignal } from '../signals.js';

const RECONNECT_DELAY_MS = 250;
const QUERY_TIMEOUT_MS = 10_000;

interface SignalListenerOptions {
  databaseUrl: string;
  log: FastifyBaseLogger;
  onSignal: (signal: ChatSignal) => void;
  /** Called after each LISTEN: PostgreSQL does not replay notifications sent without a listener. */
  onListening: () => void;
}

/** Holds the process's LISTEN connection and replaces it when it drops. */
export class SignalListener {
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(private readonly options: SignalListenerOptions) {}

  async startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.options.databaseUrl,
      application_name: 'drillside-chat-listener',
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.replaceClient(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) this.options.onSignal(JSON.parse(payload) as ChatSignal);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHAT_CHANNEL}`);
      this.options.onListening();
    } catch (error) {
      this.replaceClient(client, error);
    }
  }

  /** A connection that only listens cannot detect a network failure, so it is probed. */
  async probeConnection(): Promise<void> {
    const { client } = this;
    await client?.query('SELECT 1').catch((error: unknown) => this.replaceClient(client, error));
  }

  async stopListening(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private replaceClient(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    this.options.log.warn({ err: error }, 'Chat LISTEN connection failed; reconnecting');
    void this.stopListening();
    this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
  }
}
