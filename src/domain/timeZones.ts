import zoneNames from '@vvo/tzdb/time-zones-names.json';

import { refuse, type Checked } from '@/src/domain/problems';

export const TIME_ZONES: string[] = [...zoneNames, 'UTC'];

/** Old and new names both pass, and keep the name that was given, in its proper case. */
export function checkTimeZone(typed: string): Checked<string> {
    const name = typed.trim().replace(/ +/g, '_');
    if (!/^[a-z]/i.test(name)) return refuse('bad_time_zone');
    try {
        const resolved = new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
        const known = [resolved, ...TIME_ZONES].find((zone) => zone.toLowerCase() === name.toLowerCase());
        return { value: known ?? resolved };
    } catch {
        return refuse('bad_time_zone');
    }
}
