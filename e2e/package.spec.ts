import { execFileSync } from 'node:child_process';
import { chmodSync, readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

const { bin, version, dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const command = bin['school-walk'];

test('the command runs by itself, as npm links it', () => {
    chmodSync(command, 0o755);
    expect(execFileSync(command, ['--version']).toString().trim()).toBe(version);
});

test('the command imports only what an installed package brings along', () => {
    const imports = readFileSync(command, 'utf8').matchAll(
        /(?:^import .*from |^} from |import\()"(?!node:)((?:@[^/"]+\/)?[^/"]+)/gm,
    );
    const packages = [...new Set([...imports].map(([, name]) => name))];
    expect(packages).toContain('fastify');
    expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packages));
});
