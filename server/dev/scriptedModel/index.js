import { startJsonServer } from '../jsonServer.js';
import { answerChatRequest } from './chatScript.js';
import { FAILURES } from './failures.js';
import { SCRIPTS } from './scripts.js';

/**
 * Starts a Chat Completions endpoint that answers from scripts. A request with several tools is a
 * chat message; otherwise its tool selects the script.
 * A message that contains `simulate <key of FAILURES>` fails in that way.
 */
export function startScriptedModel() {
  return startJsonServer((request, response) => {
    const { messages, tools } = request.body;
    const text = messages.at(-1).content;
    const failureName = Object.keys(FAILURES).find((name) => text.includes(`simulate ${name}`));
    if (failureName) {
      FAILURES[failureName](request, response);
      return;
    }
    const script = tools.length > 1 ? answerChatRequest : SCRIPTS[tools[0].function.name];
    response.json(script({ text, messages }));
  });
}
