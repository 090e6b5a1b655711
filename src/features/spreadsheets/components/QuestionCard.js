import { Card, PillGroup, Text } from '../../../components';
import {
  MonthAnswer,
  PayerAnswer,
  PlayerAnswer,
  TimeAnswer,
  YearAnswer,
  ZoneAnswer,
} from './answerControls';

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
const DOT_OPTIONS = [
  { value: 'thousands', label: 'Thousands' },
  { value: 'decimals', label: 'Decimals' },
];
const MIDNIGHT_OPTIONS = [
  { value: 'start', label: 'Start of that day' },
  { value: 'end', label: 'End of that day' },
];
const ENTRY_FEE_LABELS = { entered: 'Only if entered', all: 'All of them', none: 'None' };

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
  midnight: ({ example }) => ({
    title: 'Which midnight?',
    description: `“${example}” could be either end of the day. The start is the safer one.`,
    Control: PillGroup,
    options: MIDNIGHT_OPTIONS,
  }),
  timezone: ({ example }, zoneName) => ({
    title: zoneName ? `Which time zone is ${zoneName}?` : 'Which time zone are deadlines in?',
    description: zoneName ? `It’s used in “${example}”.` : `“${example}” has no time zone.`,
    Control: ZoneAnswer,
  }),
  dateTimezone: ({ example }) => ({
    title: 'Which time zone are the tournaments in?',
    description: `“${example}” is in GMT, where it may be a different day.`,
    Control: ZoneAnswer,
  }),
  dotInAmounts: ({ example }) => ({
    title: 'What does the dot in amounts mean?',
    description: `The sheet has amounts like “${example}”.`,
    Control: PillGroup,
    options: DOT_OPTIONS,
  }),
  currency: ({ example, choices }) => ({
    title: `Which currency is “${example}”?`,
    description: 'It could stand for more than one.',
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
    description: `The sheet has amounts like “${example}”. Bank statements often show spending this way.`,
    Control: PillGroup,
    options: NEGATIVE_AMOUNT_OPTIONS,
  }),
  entryFees: ({ example, choices }) => ({
    title: 'Log the entry fees as expenses?',
    description: `The sheet has fees like “${example}”. Any you don’t log go in the tournament’s notes.`,
    Control: PillGroup,
    options: choices.map((value) => ({ value, label: ENTRY_FEE_LABELS[value] })),
  }),
  payer: ({ example }) => ({
    title: example ? `Which payer is “${example}”?` : 'Who paid for these?',
    description: 'What one of you paid counts toward the balance. Choose Neither to keep it out.',
    Control: PayerAnswer,
  }),
  player: ({ example }) => ({
    title: `Who is “${example}”?`,
    description: 'Choose the player that these rows belong to.',
    Control: PlayerAnswer,
    name: example,
  }),
};

export function QuestionCard({ question, value, onChange }) {
  const [type, subject] = question.id.split(/:(.*)/);
  const { title, description, Control, ...controlProps } = QUESTION_TYPES[type](question, subject);
  return (
    <Card gap="sm">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Text variant="secondary">{description}</Text>
      <Control label={title} value={value} onChange={onChange} {...controlProps} />
    </Card>
  );
}
