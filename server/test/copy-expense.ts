import { sql } from 'kysely';

/** Fills a project far faster than commands could. Its totals are left as they were. */
export const copyExpense = ({ db }, { id }, times) =>
  sql`with moved as (
      update projects set counter = counter + ${times} where id = (select project_id from expenses where id = ${id})
      returning id, counter, stamp
    ), committed as (insert into commits select * from moved)
    insert into expenses select copy.* from moved, expenses original, generate_series(0, ${times}::int - 1) number,
      jsonb_populate_record(
        original, jsonb_build_object('id', gen_random_uuid(), 'position', moved.counter - number)
      ) copy
    where original.id = ${id}`.execute(db);
