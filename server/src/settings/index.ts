import type * as z from 'zod';
import { APNS, APP_STORE, CORE, DRIVE, FCM, PLAY } from './variables';

/** Throws one error that names every setting that is missing or wrong. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const problems = new Map<unknown, string>();

  function read<Group extends z.ZodObject>(group: Group): z.output<Group> | undefined {
    const { data, error } = group.safeParse(given);
    for (const { path, message } of error?.issues ?? []) if (!problems.has(path[0])) problems.set(path[0], message);
    return data;
  }

  /** A service is on once any setting of its own is given, and then needs them all. */
  const readIfOn = <Group extends z.ZodObject>(group: Group) =>
    Object.keys(group.shape).some((name) => given[name] && !(name in CORE.shape)) ? read(group) : undefined;

  const core = read(CORE);
  const optional = {
    drive: readIfOn(DRIVE),
    appStore: readIfOn(APP_STORE),
    play: readIfOn(PLAY),
    fcm: readIfOn(FCM),
    apns: readIfOn(APNS),
  };
  if (core && problems.size === 0) return { ...core, ...optional };
  const lines = [...problems].map((problem) => `\n  ${problem.join(' ')}`);
  throw new Error(`These settings need attention (docs/operating.md explains each):${lines.join('')}`);
}

export type Settings = ReturnType<typeof readSettings>;
