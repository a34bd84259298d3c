module.exports = {
  presets: ['babel-preset-expo'],
  // drizzle imports each migration as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
