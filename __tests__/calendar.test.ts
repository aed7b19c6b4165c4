import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { find, openBoard, pickDate, see, sheetCloses, tap, type } from './support/phone';
import { newBus } from './support/server';

const CELL = 50;

/** January 2030 begins on a Tuesday, and an American week on Sunday. */
function cornerOf(day: number) {
    return { x: ((day + 1) % 7) * CELL, y: Math.floor((day + 1) / 7) * CELL };
}

function drag(gesture: string, days: number[], ending: number = State.END) {
    for (const { props, instance } of screen.UNSAFE_getAllByType(View)) {
        if (!props.id?.startsWith('day-')) continue;
        const { x, y } = cornerOf(Number(props.id.slice(-2)));
        instance.measure = (report) => report(0, 0, CELL, CELL, x, y);
    }
    const points = days.map(cornerOf).map(({ x, y }) => ({ absoluteX: x + CELL / 2, absoluteY: y + CELL / 2 }));
    act(() =>
        fireGestureHandler(getByGestureTestId(gesture), [
            { state: State.BEGAN, ...points[0] },
            ...points.map((point) => ({ state: State.ACTIVE, ...point })),
            { state: ending, ...points.at(-1) },
        ]),
    );
}

async function openCalendar() {
    const bus = await newBus();
    await openBoard(bus);
    await tap('Calendar', 'tab');
    await see('January 2030');
    return bus;
}

test('two taps choose a week, which is saved as ten statuses and one entry', async () => {
    const bus = await openCalendar();

    await tap(/^Monday, January 21/);
    await tap(/^Friday, January 25/);
    await tap('Sick', 'radio');
    await tap('Save');

    await find('button', 'Wednesday, January 23. Mo: to school Sick, home Sick.');
    await waitFor(async () => expect((await bus.snapshot()).dayStatuses).toHaveLength(10));
    await tap(/^Messages/, 'tab');
    await see('Pat set Mo to Sick from Mon, Jan 21 to Fri, Jan 25, for both walks.');
});

test('a drag opens the editor on the days that it crossed, unless the system cancels it', async () => {
    await openCalendar();

    drag('held-drag', [16, 17], State.CANCELLED);
    expect(screen.queryByText('Plan for Mo')).toBeNull();

    drag('held-drag', [29, 22, 17]);
    await see('Thu, Jan 17 – Tue, Jan 29');
    await tap('Close');

    drag('sideways-drag', [21, 22, 23]);
    await see('Mon, Jan 21 – Wed, Jan 23');
});

test('an organizer adds a holiday with the system’s date picker', async () => {
    const bus = await openCalendar();

    await tap('Add a holiday');
    await type('Holiday name', 'Snow days');
    await pickDate('First day', '2030-01-23');
    await pickDate('Last day', '2030-01-24');
    await tap('Save');

    await sheetCloses();
    await find('button', 'Thursday, January 24. Holiday: Snow days');
    expect((await bus.snapshot()).holidays).toMatchObject([{ startDate: '2030-01-23', endDate: '2030-01-24' }]);
});
