const { startStack } = require('./stack');

module.exports = async function startTestStack() {
  const { previewUrl, stop } = await startStack();
  process.env.PREVIEW_URL = previewUrl;
  return stop;
};
