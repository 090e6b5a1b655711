/** The words that end a tournament's name, as alternatives for a regular expression. */
export const EVENT_WORDS =
  'Open|Championships?|Classic|Cup|Invitational|Shootout|Challenge|Nationals|Sectionals';
