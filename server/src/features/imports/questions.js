/**
 * @typedef {ReturnType<typeof createQuestionLog>} QuestionLog
 */

/**
 * Records each question once, however many rows ask it.
 *
 * @param {Record<string, string>} answers The user's answers by question ID.
 */
export function createQuestionLog(answers) {
  const questionsById = new Map();
  return {
    /**
     * @param {string} id
     * @param {{example: string, choices?: string[], impliedAnswer?: string}} details
     *   `impliedAnswer` follows from the sheet itself; the user's answer overrides it.
     * @returns {string | null} Null while the question is open.
     */
    ask(id, { impliedAnswer, ...details }) {
      if (!questionsById.has(id)) {
        questionsById.set(id, { id, ...details, answer: answers[id] ?? impliedAnswer ?? null });
      }
      return questionsById.get(id).answer;
    },
    list: () => [...questionsById.values()],
  };
}
