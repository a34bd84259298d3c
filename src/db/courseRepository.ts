import { and, desc, eq, max, ne, sql } from 'drizzle-orm';

import { UNNAMED_COURSE_TITLE } from '../scoring/games/golf/course';
import { getNameKey } from '../scoring/playerName';
import type { GolfHole } from '../scoring/types';
import type { Database } from './database';
import { games } from './schema/games';
import { golfHoles } from './schema/scores';

// A course has no table of its own: it is the golf games that share a title.
const IS_ROUND_ON_NAMED_COURSE = and(
  eq(games.type, 'golf'),
  ne(games.titleKey, getNameKey(UNNAMED_COURSE_TITLE)),
);

/** Returns each course once, the most recently played first. */
export function selectCourseNames(database: Database): string[] {
  // With `max`, SQLite takes the bare column `title` from the row that has the maximum.
  return database
    .select({ title: games.title, lastStartedAt: max(games.startedAt) })
    .from(games)
    .where(IS_ROUND_ON_NAMED_COURSE)
    .groupBy(games.titleKey)
    .orderBy(({ lastStartedAt }) => desc(lastStartedAt))
    .all()
    .map(({ title }) => title);
}

/** Returns each hole's par from the newest round on `courseName` that has one, in hole order. */
export function selectCoursePars(database: Database, courseName: string): GolfHole[] {
  const rows = database
    .select({ hole: golfHoles.hole, par: golfHoles.par })
    .from(games)
    .innerJoin(golfHoles, eq(golfHoles.gameId, games.id))
    .where(and(IS_ROUND_ON_NAMED_COURSE, eq(games.titleKey, getNameKey(courseName))))
    .orderBy(golfHoles.hole, games.startedAt, sql`${games}.rowid`)
    .all();
  return [...new Map(rows.map((row) => [row.hole, row])).values()];
}
