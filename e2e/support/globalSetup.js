const { startStack } = require('./stack');

module.exports = async function startTestStack() {
  const { previewUrl, databaseUrl, stop } = await startStack();
  process.env.PREVIEW_URL = previewUrl;
  process.env.PREVIEW_DATABASE_URL = databaseUrl;
  return stop;
};
