import type { Sql } from '../../server/src/platform/database';

/** Everything that is wrong with the books once no reply is under way. Empty when all is well. */
export async function faultsInTheBooks(db: Sql): Promise<string[]> {
  const faults = await db.query<{ fault: string }>(
    `select 'balance differs from ledger: ' || u.id as fault from users u
     where rights <> (select coalesce(sum(delta), 0) from ledger where user_id = u.id)
     union all
     select 'try still open: ' || id from open_tries
     union all
     select 'reply still streaming: ' || id from messages where status = 'streaming'
     union all
     select format('%s spends, %s answers and %s refunds, netting %s: %s', spends, answers, refunds, net, cause)
     from (
       select cause, sum(delta) as net, count(*) filter (where what = 'spend') as spends,
         count(*) filter (where what = 'answer') as answers, count(*) filter (where what = 'refund') as refunds
       from (
         select ref_id as cause, reason as what, delta from ledger
         where reason = 'spend' or (reason = 'refund' and item not like 'rights%')
         union all
         select try_id::text, 'answer', rights_charged from messages where status = 'done' and rights_charged > 0
         union all
         select charge_id::text, 'answer', charge from rooms where charge_id is not null
       ) entries group by cause
     ) causes
     where spends <> 1 or answers + refunds <> 1 or net <> 0`,
  );
  return faults.map(({ fault }) => fault);
}

/** Every row of every table, as one text to search. */
export async function everythingStored(db: Sql): Promise<string> {
  const tables = await db.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const rows = await Promise.all(
    tables.map(({ name }) =>
      db.query<{ row: string }>(`select '${name} ' || t::text as row from "${name}" t`),
    ),
  );
  return rows.flatMap((table) => table.map(({ row }) => row)).join('\n');
}
