import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ambiguousChildIds, groupChildren, namesakesOf, sortByName } from '@/src/domain/board';
import { familiesOf, familyMatches } from '@/src/domain/families';

const member = (displayName) => ({ userId: displayName.toLowerCase(), displayName, role: 'member' });
const child = (name, ...guardianIds) => ({ id: name, name, guardianIds, linkedBy: {} });
const contact = (name, ownerId, position) => ({ id: name, name, ownerId, position });
const names = (list) => list.map(({ name, displayName }) => name ?? displayName);

const BUS = {
    members: ['Pat', 'Sam', 'Renée', 'Olga'].map(member),
    children: [child('Mo', 'pat', 'sam'), child('Zoë', 'pat', 'renée'), child('Ada', 'sam', 'pat')],
    contacts: [contact('Uncle', 'pat', 7), contact('Gran', 'pat', 2), contact('José', 'sam', 4)],
};

test('a parent with two co-guardians is in both families, and a member with no child is one of their own', () => {
    const families = familiesOf(BUS).map(({ guardians, children, contacts }) =>
        [guardians, children, contacts].map(names),
    );
    expect(families).toEqual([
        [
            ['Pat', 'Sam'],
            ['Mo', 'Ada'],
            ['Gran', 'José', 'Uncle'],
        ],
        [['Pat', 'Renée'], ['Zoë'], ['Gran', 'Uncle']],
        [['Olga'], [], []],
    ]);
});

test('every child is in one family, with exactly its guardians’ contacts, and no member is left out', () => {
    const adults = ['a', 'b', 'c', 'd'];
    const guardianSets = fc.array(fc.shuffledSubarray(adults, { minLength: 1 }));
    const property = fc.property(guardianSets, fc.array(fc.constantFrom(...adults)), (sets, owners) => {
        const children = sets.map((guardianIds, index) => child(`child ${index}`, ...guardianIds));
        const contacts = owners.map((owner, index) => contact(`contact ${index}`, owner, index));
        const families = familiesOf({ members: adults.map(member), children, contacts });

        for (const one of children) {
            const [family, ...others] = families.filter((family) => family.children.includes(one));
            const shared = contacts.filter(({ ownerId }) => one.guardianIds.includes(ownerId));
            expect(others).toEqual([]);
            expect(names(family.guardians).sort()).toEqual(one.guardianIds.toSorted());
            expect(names(family.contacts).sort()).toEqual(names(shared).sort());
        }
        expect(new Set(families.flatMap(({ guardians }) => names(guardians)))).toEqual(new Set(adults));
        expect(new Set(families.map(({ guardians }) => names(guardians).sort().join())).size).toBe(families.length);
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
});

test.each([
    ['zoe', [false, true, false]],
    ['RENEE', [false, true, false]],
    ['jose', [true, false, false]],
    ['gran mo', [true, false, false]],
    ['olg', [false, false, true]],
    [' ', [true, true, true]],
])('searching for %j looks at children, guardians and contacts', (search, found) => {
    expect(familiesOf(BUS).map((family) => familyMatches(family, search))).toEqual(found);
});

test('on a day with no plans the user’s children still come first, and names sort in the reader’s language', () => {
    const children = [child('Örjan', 'sam'), child('Zoë', 'sam'), child('Mo', 'pat'), child('ada', 'sam')];
    const groupsIn = (locale) =>
        groupChildren(sortByName(children, new Intl.Collator(locale).compare), 'pat', null).map((group) => [
            group.key,
            ...names(group.children),
        ]);
    expect(groupsIn('de')).toEqual([
        ['own', 'Mo'],
        ['others', 'ada', 'Örjan', 'Zoë'],
    ]);
    expect(groupsIn('sv')[1]).toEqual(['others', 'ada', 'Zoë', 'Örjan']);
});

test('names that differ only in case or accents are namesakes', () => {
    const children = [child('Zoë', 'pat'), child('zoe', 'sam'), child('Zoey', 'sam')];
    expect(names(namesakesOf(children, ' ZOE '))).toEqual(['Zoë', 'zoe']);
    expect(ambiguousChildIds(children)).toEqual(new Set(['Zoë', 'zoe']));
});
