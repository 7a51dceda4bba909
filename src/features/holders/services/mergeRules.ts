import type { Sql } from '@/lib/database';

const LIMIT = 'daysPerVisit, monthsPerVisit, maxDays, windowDays';
const LONGEST_STAY = 'coalesce(daysPerVisit, monthsPerVisit * 30, maxDays)';

/** Whether two people have different visa-free limits for one place. */
export async function haveDifferentLimits(
  sql: Sql,
  oneId: string,
  otherId: string,
): Promise<boolean> {
  const places = await sql.all(
    `SELECT place FROM (
       SELECT DISTINCT place, ${LIMIT} FROM stayRules
       WHERE holderId IN (?, ?) AND ${LONGEST_STAY} IS NOT NULL
     ) GROUP BY place HAVING count(*) > 1`,
    [oneId, otherId],
  );
  return places.length > 0;
}

/** A person has one visa-free rule for a place. The stricter stays, so that no day comes late. */
export async function mergeRules(sql: Sql, mergedId: string, keptId: string): Promise<void> {
  await sql.run(
    `DELETE FROM stayRules WHERE holderId IN (?, ?) AND id <> (
       SELECT id FROM stayRules AS either WHERE holderId IN (?, ?) AND place = stayRules.place
       ORDER BY ${LONGEST_STAY} NULLS LAST, windowDays DESC, validTo DESC NULLS FIRST LIMIT 1)`,
    [mergedId, keptId, mergedId, keptId],
  );
  await sql.run('UPDATE stayRules SET holderId = ? WHERE holderId = ?', [keptId, mergedId]);
}
