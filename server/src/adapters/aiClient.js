import Ajv from 'ajv';
import OpenAI from 'openai';

/** Leaves time for the database queries within the app's 15-second timeout. */
export const AI_TIMEOUT_MS = 12_000;

const ajv = new Ajv({ removeAdditional: 'all', allowUnionTypes: true });

export class AiError extends Error {
  /** @param {'ai_refused' | 'ai_invalid_output' | 'ai_busy' | 'ai_timeout' | 'ai_failed'} code */
  constructor(code, message, providerError) {
    super(message);
    this.name = 'AiError';
    this.code = code;
    this.providerError = providerError;
  }
}

const readIdentifier = (value) => /^[\w.[\]-]{1,80}$/.exec(value ?? '')?.[0];

// The provider's error message can quote the prompt or the key, so only identifiers are kept.
function convertRequestError(error, signal) {
  if (signal.aborted) {
    return new AiError('ai_timeout', 'The AI endpoint did not respond before the timeout');
  }
  const code = error.status === 429 ? 'ai_busy' : 'ai_failed';
  return new AiError(code, `The AI request failed (status ${error.status ?? 'none'})`, {
    status: error.status,
    type: readIdentifier(error.type),
    code: readIdentifier(error.code),
    param: readIdentifier(error.param),
  });
}

function readMessage(completion) {
  const choice = completion?.choices?.[0];
  if (choice?.finish_reason === 'content_filter' || choice?.message?.refusal) {
    throw new AiError('ai_refused', 'The model refused the request');
  }
  if (!choice?.message || choice.finish_reason === 'length') {
    throw new AiError('ai_invalid_output', 'The completion is missing or truncated');
  }
  return choice.message;
}

function parseArguments(tool, json) {
  let args;
  try {
    args = JSON.parse(json);
  } catch {
    throw new AiError('ai_invalid_output', `The arguments of ${tool.name} are not valid JSON`);
  }
  if (!ajv.validate(tool.parameters, args)) {
    throw new AiError('ai_invalid_output', `Invalid ${tool.name} arguments: ${ajv.errorsText()}`);
  }
  return args;
}

function readReply(message, tools) {
  const call = message.tool_calls?.[0]?.function;
  if (call) {
    const tool = tools.find(({ name }) => name === call.name);
    if (!tool) {
      throw new AiError('ai_invalid_output', 'The model called a tool that was not offered');
    }
    return { toolName: tool.name, args: parseArguments(tool, call.arguments || '{}') };
  }
  if (typeof message.content !== 'string' || !message.content.trim()) {
    throw new AiError('ai_invalid_output', 'The completion has no content and no tool call');
  }
  return { text: message.content.trim() };
}

/**
 * A client of any Chat Completions endpoint. Both methods reject with an `AiError`.
 *
 * A tool is a constant `{ name, description, parameters }`, where `parameters` is a JSON Schema.
 * Several calls share one timeout by sharing a `signal`.
 */
export function createAiClient({ baseUrl, apiKey, model, reasoningEffort }) {
  const client = new OpenAI({
    baseURL: baseUrl,
    // The SDK requires a key, although a self-hosted endpoint may not.
    apiKey: apiKey || 'none',
    maxRetries: 0,
  });

  /** Resolves to `{ text }`, or to `{ toolName, args }` with validated arguments. */
  async function requestReply({ messages, tools, signal = AbortSignal.timeout(AI_TIMEOUT_MS) }) {
    // `tool_choice` is omitted because not every endpoint supports it.
    const body = {
      model,
      messages,
      reasoning_effort: reasoningEffort || undefined,
      tools: tools.map((tool) => ({ type: 'function', function: tool })),
    };
    const completion = await client.chat.completions.create(body, { signal }).catch((error) => {
      throw convertRequestError(error, signal);
    });
    return readReply(readMessage(completion), tools);
  }

  /** Resolves to the validated arguments of `tool`. `input` is sent as JSON. */
  async function requestData({ instructions, input, tool, signal }) {
    const messages = [
      { role: 'system', content: `${instructions}\nRespond only by calling ${tool.name}.` },
      { role: 'user', content: JSON.stringify(input) },
    ];
    const reply = await requestReply({ messages, tools: [tool], signal });
    // Some models write the arguments as text, often in a code fence.
    return reply.args ?? parseArguments(tool, reply.text.replace(/^```(?:json)?|```$/g, ''));
  }

  return { requestReply, requestData };
}
