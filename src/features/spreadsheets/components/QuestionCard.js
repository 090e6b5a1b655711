import { Card, PillGroup, Text } from '../../../components';
import { toOptions } from '../../../utils/toOptions';
import {
  MONTH_OPTIONS,
  PayerAnswer,
  PlayerAnswer,
  TimeAnswer,
  YearAnswer,
  ZoneAnswer,
} from './answerControls';

const ENTRY_FEE_LABELS = { entered: 'Only if entered', all: 'All of them', none: 'None' };

const QUESTION_TYPES = {
  dateOrder: ({ example }) => ({
    title: 'Month or day first?',
    description: `The sheet has dates like “${example}”.`,
    options: toOptions({ month_first: 'Month first', day_first: 'Day first' }),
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
    options: MONTH_OPTIONS,
  }),
  deadlineTime: ({ example }) => ({
    title: 'What time do deadlines fall?',
    description: `“${example}” has no time. You can change any tournament afterwards.`,
    Control: TimeAnswer,
  }),
  midnight: ({ example }) => ({
    title: 'Which midnight?',
    description: `“${example}” could be either end of the day. The start is the safer one.`,
    options: toOptions({ start: 'Start of that day', end: 'End of that day' }),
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
    options: toOptions({ thousands: 'Thousands', decimals: 'Decimals' }),
  }),
  currency: ({ example, choices }) => ({
    title: `Which currency is “${example}”?`,
    description: 'It could stand for more than one.',
    options: choices.map((code) => ({ value: code, label: code })),
  }),
  emptyTournament: ({ example }) => ({
    title: 'What does an empty Tournament cell mean?',
    description: `Rows below “${example}” fall on its dates, but name no tournament.`,
    options: toOptions({ above: 'Same tournament', none: 'No tournament' }),
  }),
  negativeAmounts: ({ example }) => ({
    title: 'What are the negative amounts?',
    description: `The sheet has amounts like “${example}”. Bank statements often show spending this way.`,
    options: toOptions({ spending: 'Money spent', refunds: 'Money back' }),
  }),
  entryFees: ({ example, choices }) => ({
    title: 'Log the entry fees as expenses?',
    description: `The sheet has fees like “${example}”. Any you don’t log go in the tournament’s notes.`,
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
  const details = QUESTION_TYPES[type](question, subject);
  const { title, description, Control = PillGroup, ...controlProps } = details;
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
