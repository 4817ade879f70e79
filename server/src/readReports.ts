import { parseArgs } from 'node:util';
import { connectDatabase } from './platform/database';
import { createLog } from './platform/log';
import { databaseSettingsSchema, parseSettings } from './platform/settings';

// Prints the messages that users have reported, newest first, as one JSON object a line.
const { days } = parseArgs({ options: { days: { type: 'string', default: '7' } } }).values;
const db = connectDatabase(
  parseSettings(databaseSettingsSchema, process.env).DATABASE_URL,
  1,
  createLog('warn'),
);
const reports = await db.query(
  `select created_at as "reportedAt", reason, author, text, message_id as "messageId" from reports
   where created_at > now() - make_interval(days => $1) order by created_at desc`,
  [days],
);
for (const report of reports) console.log(JSON.stringify(report));
await db.pool.end();
