import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/dalmasil';

/** The address of another database on the same server. */
export function siblingDatabase(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

function adviceFor({ code, message }: NodeJS.ErrnoException): string {
  const shown = new URL(DATABASE_URL);
  shown.password &&= '***';
  const refusedLogin = code?.startsWith('28') || /password/i.test(message);
  const fix = refusedLogin
    ? [
        'To use the default login, set it up:',
        `  Debian, Ubuntu   sudo -u postgres psql -c "alter user postgres password 'postgres'"`,
        '  Homebrew         createuser --superuser postgres',
      ]
    : [
        'Start it:',
        '  Debian, Ubuntu   sudo service postgresql start',
        '  Homebrew         brew services start postgresql',
      ];
  return [
    `PostgreSQL at ${shown.href} ${refusedLogin ? 'refused the login' : 'is out of reach'}: ${message || code}`,
    ...fix,
    'Or name another server, with a user who may create databases:',
    '  export DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/dalmasil',
  ].join('\n');
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(adviceFor(cause), { cause });
  });
  await client.query(statement).finally(() => client.end());
}

/** Runs a statement in the server's own database. If it can't connect, the error says what to type. */
export function administer(statement: string): Promise<void> {
  return run(siblingDatabase('postgres'), statement);
}

export function createDatabase(name: string): Promise<void> {
  return administer(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
}

export async function ensureDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  await run(DATABASE_URL, 'select').catch(() => createDatabase(name));
}
