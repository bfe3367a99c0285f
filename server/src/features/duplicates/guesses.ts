import type { Day } from '@set-defteri/domain/calendar';
import type { Paper } from '@set-defteri/domain/duplicates';
import type { Database } from '../../core/database';

declare module '../../core/database/connection' {
  interface Tables {
    amountGuesses: { userId: string; day: Day; guesses: string[] };
  }
}

/** More than a person enters in a day, and too few to find a teammate's amount by trying. */
export const GUESSES_A_DAY = 100;

const guessIn = ({ date, amount }: Paper) => (date && amount ? `${date} ${amount}` : '');

/** Answers with all of the day's guesses that are within the limit. Asking about the same one again is free. */
const noteGuesses = (db: Database, userId: string, day: Day, asked: string[]) =>
  db.transaction().execute(async (tx) => {
    // Setting a column to itself locks an existing row.
    const noted = await tx
      .insertInto('amountGuesses')
      .values({ userId, day, guesses: [] })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const guesses = [...new Set([...(noted.day < day ? [] : noted.guesses), ...asked])].slice(0, GUESSES_A_DAY);
    await tx.updateTable('amountGuesses').set({ day, guesses }).where('userId', '=', userId).execute();
    return guesses;
  });

/** A match confirms what a teammate spent, so a paper past the limit loses its amount. Its other marks still count. */
export async function withinGuesses(db: Database, userId: string, today: Day, papers: Paper[]): Promise<Paper[]> {
  const allowed = await noteGuesses(db, userId, today, papers.map(guessIn).filter(Boolean));
  return papers.map((paper) => (allowed.includes(guessIn(paper)) ? paper : { ...paper, amount: undefined }));
}
