import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from './log';

const CHANNEL = 'dalmasil';
/** NOTIFY carries 7,999 bytes. The rest is for the envelope. */
const PAYLOAD_BYTES = 7_800;
/** Notifying commits share one lock, so a busy instance sends at most one batch in this time. */
const BATCH_MS = 10;
const RECONNECT_MS = 500;

interface Envelope<Note> {
  from: string;
  notes: Note[];
}

interface BusListener<Note> {
  hear(note: Note): void;
  /** The connection is back, and notes may have been missed in both directions. */
  recover(): void;
}

function pack(notes: string[]): string[][] {
  const packs: string[][] = [];
  let room = 0;
  for (const note of notes) {
    const bytes = Buffer.byteLength(note) + 1;
    if (bytes > room) {
      packs.push([]);
      room = PAYLOAD_BYTES;
    }
    packs[packs.length - 1].push(note);
    room -= bytes;
  }
  return packs;
}

/** Small notes to the other instances, in order, over LISTEN and NOTIFY. Any of them may be lost. */
export class Bus<Note> {
  private readonly id = randomUUID();
  private client: pg.Client | null = null;
  private queue: string[] = [];
  private sending: Promise<void> | null = null;
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
    private readonly listener: BusListener<Note>,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'dalmasil-listener',
      keepAlive: true,
      connectionTimeoutMillis: 5_000,
      query_timeout: 10_000,
    });
    client.on('error', (error) => this.drop(client, error));
    client.on('notification', ({ payload = '' }) => this.receive(payload));
    await client.connect();
    await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    if (this.closed) await client.end();
    else this.client = client;
  }

  publish(note: Note): void {
    this.queue.push(JSON.stringify(note));
    this.sending ??= this.drain();
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.sending;
    await this.client?.end();
    this.client = null;
  }

  private receive(payload: string): void {
    try {
      const { from, notes } = JSON.parse(payload) as Envelope<Note>;
      if (from !== this.id) notes.forEach((note) => this.listener.hear(note));
    } catch (err) {
      this.log.warn({ err }, 'a notification could not be read');
    }
  }

  private async drain(): Promise<void> {
    await nextTurn();
    while (this.queue.length > 0) {
      // Equal payloads in one transaction collapse, so each is numbered.
      const payloads = pack(this.queue).map(
        (notes, n) => `{"from":"${this.id}","n":${n},"notes":[${notes}]}`,
      );
      this.queue = [];
      const { client } = this;
      await client
        ?.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
        .catch((error: unknown) => this.drop(client, error));
      await sleep(BATCH_MS);
    }
    this.sending = null;
  }

  private drop(client: pg.Client, err: unknown): void {
    if (client !== this.client) return;
    this.log.warn({ err }, 'the listening connection was lost');
    this.client = null;
    client.end().catch(() => {});
    void this.reconnect();
  }

  private async reconnect(): Promise<void> {
    while (!this.closed) {
      try {
        await this.connect();
        return this.listener.recover();
      } catch {
        await sleep(RECONNECT_MS);
      }
    }
  }
}
