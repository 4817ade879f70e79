/** Raise this when the shape of anything cached changes: older caches are then emptied. */
const VERSION = 2;

/**
 * These hold what the user did and the server doesn't know yet, so they outlive a change of version.
 * Every later release must go on reading the shapes that they have now.
 */
const LASTING_SHELVES = ['unsent', 'deletions', 'requests'];

const SCHEMA = `CREATE TABLE IF NOT EXISTS entries (
  shelf TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (shelf, id)
)`;
const SELECT = 'SELECT json FROM entries WHERE shelf = ? AND id = ?';
const UPSERT = 'INSERT OR REPLACE INTO entries VALUES (?, ?, ?)';

interface Database {
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: string[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<Database>;
  destroy(): Promise<void>;
}

/** Cached values of one kind. No method rejects: a cache that can't work is an empty one. */
export interface Shelf<Value> {
  get(id: string): Promise<Value | undefined>;
  set(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}

async function isSound(database: Database): Promise<boolean> {
  const rows = await database.getAllAsync<{ quick_check: string }>('PRAGMA quick_check', []).catch(() => []);
  return rows.at(0)?.quick_check === 'ok';
}

/** One account's copy of what the server holds, for a quick start and for reading offline. */
export class Cache {
  private database: Database | null = null;
  private ownerId: string | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly file: DatabaseFile) {}

  /**
   * Hands the cache to an account, or to nobody. Whatever another account left in it is erased,
   * but for the lasting shelves of a guest who has merged into this one.
   */
  assignTo(ownerId: string | null, mergedGuestId?: string): Promise<void> {
    return this.inTurn(async () => {
      this.ownerId = ownerId;
      await this.prepare(mergedGuestId).catch(() => this.rebuild());
    });
  }

  shelf<Value>(name: string): Shelf<Value> {
    return {
      get: (id) =>
        this.attempt(async (database) => {
          const [row] = await database.getAllAsync<{ json: string }>(SELECT, [name, id]);
          return row && (JSON.parse(row.json) as Value);
        }),
      set: (id, value) => this.write(UPSERT, [name, id, JSON.stringify(value)]),
      remove: (id) => this.write('DELETE FROM entries WHERE shelf = ? AND id = ?', [name, id]),
      ids: async () => {
        const rows = await this.attempt((database) =>
          database.getAllAsync<{ id: string }>('SELECT id FROM entries WHERE shelf = ?', [name]),
        );
        return rows?.map((row) => row.id) ?? [];
      },
    };
  }

  private async write(sql: string, params: string[]): Promise<void> {
    await this.attempt((database) => database.runAsync(sql, params));
  }

  private attempt<Result>(work: (database: Database) => Promise<Result>): Promise<Result | undefined> {
    return this.inTurn(async () => {
      if (!this.database || !this.ownerId) return undefined;
      try {
        return await work(this.database);
      } catch {
        // A full disk or one unreadable value is no reason to lose the lasting shelves.
        if (!(await isSound(this.database))) await this.rebuild();
        return undefined;
      }
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work);
    this.queue = result;
    return result;
  }

  private async prepare(keptOwnerId = this.ownerId): Promise<void> {
    const database = (this.database ??= await this.file.open());
    await database.getAllAsync('PRAGMA secure_delete = ON', []);
    await database.runAsync(SCHEMA, []);
    const stamp = JSON.stringify([VERSION, this.ownerId]);
    const [found] = await database.getAllAsync<{ json: string }>(SELECT, ['cache', 'stamp']);
    if (found?.json === stamp) return;
    const [, formerOwnerId] = JSON.parse(found?.json ?? '[]') as unknown[];
    const kept = formerOwnerId === keptOwnerId ? LASTING_SHELVES : [];
    await database.runAsync(`DELETE FROM entries WHERE shelf NOT IN (${kept.map(() => '?').join()})`, kept);
    await database.runAsync(UPSERT, ['cache', 'stamp', stamp]);
  }

  private async rebuild(): Promise<void> {
    try {
      await this.database?.closeAsync();
      this.database = null;
      await this.file.destroy();
      await this.prepare();
    } catch {
      // A second browser tab can't open the file. It works uncached.
      this.database = null;
    }
  }
}
