module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Drizzle's generated migrations import their .sql files as text.
    plugins: [["inline-import", { extensions: [".sql"] }]],
  };
};
