-- PostgreSQL logs the whole row that breaks a check, and a user's row holds their address.
-- So an entry that the balance can't cover is refused before it reaches the check.
create or replace function apply_ledger_entry() returns trigger language plpgsql as $$
begin
  update users set rights = rights + new.delta where id = new.user_id and rights + new.delta >= 0;
  if not found then
    raise check_violation using constraint = 'rights_never_negative', message = 'rights never negative';
  end if;
  return null;
end $$;
