import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function complaintsAbout(jsx) {
    const source = `export default function Sample(): unknown { return ${jsx}; }`;
    const [{ messages }] = await eslint.lintText(source, { filePath: 'components/ui/Sample.tsx' });
    return messages.filter(({ ruleId }) => ruleId === 'i18next/no-literal-string').length;
}

test.each([
    ['<AppText>Who walks today</AppText>', 1],
    ["<AppText>{'Who walks today'}</AppText>", 1],
    ['<Button label="Save plan" />', 1],
    ['<Tap aria-label="Save plan" />', 1],
    ['<Button tone="plain" label={t(\'common.save\')} />', 0],
])('the linter finds the literal strings in %s', async (jsx, expected) => {
    expect(await complaintsAbout(jsx)).toBe(expected);
});
