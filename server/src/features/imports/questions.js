/** @typedef {ReturnType<typeof createQuestionLog>} QuestionLog */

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
     * @param {{example: string, choices?: string[], impliedAnswer?: string, isValid?: Function}} details
     *   `impliedAnswer` follows from the sheet itself; the user's answer overrides it.
     * @returns {string | null} Null while the question has no valid answer.
     */
    ask(id, { impliedAnswer = null, isValid = () => true, ...details }) {
      if (!questionsById.has(id)) {
        const isOffered = details.choices?.includes(answers[id]) ?? Boolean(answers[id]);
        const answer = isOffered && isValid(answers[id]) ? answers[id] : impliedAnswer;
        questionsById.set(id, { id, ...details, answer });
      }
      return questionsById.get(id).answer;
    },
    list: () => [...questionsById.values()],
  };
}
