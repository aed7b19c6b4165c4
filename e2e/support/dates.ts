// Every bus and browser is in London, whose winter time is UTC.
export const ZONE = 'Europe/London';

export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';

export function at(time: string, date = TODAY) {
    return Date.parse(`${date}T${time}Z`);
}

/** A Tuesday, at breakfast. */
export const BREAKFAST = at('07:20');
