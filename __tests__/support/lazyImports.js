/** Makes `import()` behave as under Metro, where a module that throws while loading is fatal even inside a `try`. */
module.exports = ({ template }) => ({
    visitor: {
        CallExpression(path) {
            if (path.node.callee.type !== 'Import') return;
            path.replaceWith(template.expression.ast`Promise.resolve().then(() => {
                try {
                    const loaded = require(${path.node.arguments[0]});
                    return loaded.__esModule ? loaded : Object.assign({ default: loaded }, loaded);
                } catch (error) {
                    console.error('Fatal under Metro:', error);
                    throw error;
                }
            })`);
        },
    },
});
