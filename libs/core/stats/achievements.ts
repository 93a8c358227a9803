import type { CountdownEvent } from '../../common/models/event';
import type { Achievement, Progress } from '../../common/models/progress';

const GOALS = {
  firstEvent: 1,
  tenEvents: 10,
  firstReminder: 1,
  firstBackup: 1,
  fiveCategories: 5,
  weekStreak: 7,
} as const;

export type AchievementKey = keyof typeof GOALS;

export const ACHIEVEMENT_KEYS = Object.keys(GOALS) as AchievementKey[];

export const goalOf = (key: AchievementKey) => GOALS[key];

export interface Badge {
  key: AchievementKey;
  /** From 0 to `goal`. */
  reached: number;
  goal: number;
  unlockedAt: string | null;
}

type History = Pick<Progress, 'achievements' | 'streak' | 'lastBackupAt'>;

export function badgesOf(events: CountdownEvent[], history: History): Badge[] {
  const categoryIds = new Set(events.map(event => event.categoryId));
  categoryIds.delete(null);
  const counts: Record<AchievementKey, number> = {
    firstEvent: events.length,
    tenEvents: events.length,
    firstReminder: events.some(event => event.reminders.length > 0) ? 1 : 0,
    firstBackup: history.lastBackupAt ? 1 : 0,
    fiveCategories: categoryIds.size,
    weekStreak: history.streak?.days ?? 0,
  };
  return ACHIEVEMENT_KEYS.map(key => ({
    key,
    reached: Math.min(counts[key], GOALS[key]),
    goal: GOALS[key],
    unlockedAt:
      history.achievements.find(held => held.key === key)?.unlockedAt ?? null,
  }));
}

/** The achievements whose goal is met and that are still locked. */
export const dueUnlocks = (
  events: CountdownEvent[],
  history: History,
  now: number,
) =>
  badgesOf(events, history)
    .filter(({ reached, goal, unlockedAt }) => !unlockedAt && reached === goal)
    .map(({ key }) => ({ key, unlockedAt: new Date(now).toISOString() }));

const timeOf = ({ unlockedAt }: Achievement) =>
  unlockedAt ? Date.parse(unlockedAt) : Infinity;

/** One record a key, with its earliest unlock. */
export function uniteAchievements(...lists: Achievement[][]): Achievement[] {
  const united = new Map<string, Achievement>();
  for (const achievement of lists.flat()) {
    const held = united.get(achievement.key);
    if (!held || timeOf(achievement) < timeOf(held)) {
      united.set(achievement.key, achievement);
    }
  }
  return [...united.values()];
}
