module.exports = (api) => {
    api.cache(true);
    // zustand uses import.meta, which would leave the web page blank.
    return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
