import { startJsonServer } from '../jsonServer.js';
import { FAILURES } from './failures.js';
import { SCRIPTS } from './scripts.js';

/**
 * Starts a Chat Completions endpoint that answers from scripts. The first tool in a request selects
 * the script. A message that contains `simulate <key of FAILURES>` fails in that way.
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
    response.json(SCRIPTS[tools[0].function.name]({ text, messages }));
  });
}
