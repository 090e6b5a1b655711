export function buildCompletion(message, finishReason = 'stop') {
  return {
    id: 'chatcmpl-scripted',
    object: 'chat.completion',
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: { role: 'assistant', content: null, refusal: null, ...message },
      },
    ],
  };
}

/** A string `args` is sent unchanged, so that it can be invalid JSON. */
export function buildToolCompletion(name, args) {
  const json = typeof args === 'string' ? args : JSON.stringify(args);
  const call = { id: 'call_1', type: 'function', function: { name, arguments: json } };
  return buildCompletion({ tool_calls: [call] }, 'tool_calls');
}
