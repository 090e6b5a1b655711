import { StyleSheet } from 'react-native';
import { Card, PillGroup, Text } from '../../../components';
import { spacing } from '../../../theme';
import { MonthAnswer, PlayerAnswer, TimeAnswer, YearAnswer, ZoneAnswer } from './answerControls';

const DATE_ORDER_OPTIONS = [
  { value: 'month_first', label: 'Month first' },
  { value: 'day_first', label: 'Day first' },
];
const EMPTY_TOURNAMENT_OPTIONS = [
  { value: 'above', label: 'Same tournament' },
  { value: 'none', label: 'No tournament' },
];
const NEGATIVE_AMOUNT_OPTIONS = [
  { value: 'spending', label: 'Money spent' },
  { value: 'refunds', label: 'Money back' },
];

const QUESTION_TYPES = {
  dateOrder: ({ example }) => ({
    title: 'Month or day first?',
    description: `The sheet has dates like “${example}”.`,
    Control: PillGroup,
    options: DATE_ORDER_OPTIONS,
  }),
  year: ({ example }) => ({
    title: 'Which year?',
    description: `Dates like “${example}” have no year. Choose the year of the earliest one.`,
    Control: YearAnswer,
  }),
  startMonth: () => ({
    title: 'Which month do those dates start in?',
    description:
      'Earlier months count as the following year. If it’s all one year, choose January.',
    Control: MonthAnswer,
  }),
  deadlineTime: ({ example }) => ({
    title: 'What time do deadlines fall?',
    description: `“${example}” has no time. You can change any tournament afterwards.`,
    Control: TimeAnswer,
  }),
  timezone: ({ example }) => ({
    title: 'Which time zone are deadlines in?',
    description: `“${example}” has no time zone.`,
    Control: ZoneAnswer,
  }),
  currency: ({ example, choices }) => ({
    title: `Which currency is ${example}?`,
    description: 'More than one currency uses this sign.',
    Control: PillGroup,
    options: choices.map((code) => ({ value: code, label: code })),
  }),
  emptyTournament: ({ example }) => ({
    title: 'What does an empty Tournament cell mean?',
    description: `Rows below “${example}” fall on its dates, but name no tournament.`,
    Control: PillGroup,
    options: EMPTY_TOURNAMENT_OPTIONS,
  }),
  negativeAmounts: ({ example }) => ({
    title: 'What are the negative amounts?',
    description: `Most amounts are like “${example}”, as on a bank statement.`,
    Control: PillGroup,
    options: NEGATIVE_AMOUNT_OPTIONS,
  }),
  player: ({ example }) => ({
    title: `Who is “${example}”?`,
    description: 'Choose the player that these rows belong to.',
    Control: PlayerAnswer,
  }),
};

export function QuestionCard({ question, value, onChange }) {
  const [type] = question.id.split(':');
  const { title, description, Control, options } = QUESTION_TYPES[type](question);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Text variant="secondary" color="textMuted">
        {description}
      </Text>
      <Control label={title} options={options} value={value} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
