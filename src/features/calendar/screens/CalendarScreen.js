import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, ScrollScreen, Section } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useServices } from '../../../services/ServicesContext';
import { selectAccess } from '../../../store';
import { useToday } from '../../../utils/clock';
import { formatDate } from '../../../utils/dates';
import { addMonths, formatMonth, getMonth } from '../../../utils/months';
import { DayEvents } from '../components/DayEvents';
import { MonthCard } from '../components/MonthCard';
import { MonthHeader } from '../components/MonthHeader';
import { useMonthGrid } from '../hooks/useMonthGrid';
import { formatDayTitle } from '../months';

export function CalendarScreen({ navigation }) {
  const hasFullAccess = useSelector(selectAccess) === 'full';
  const firstWeekday = useServices().locale.getFirstWeekday();
  const refreshControl = useRefreshControl();
  const today = useToday();
  // While it is null the selection follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const selectedDate = chosenDate ?? today;
  const month = getMonth(selectedDate);
  const weeks = useMonthGrid(month, firstWeekday);
  const day = weeks.flatMap(({ days }) => days).find(({ date }) => date === selectedDate);
  const todayAction = { label: 'Today', onPress: () => setChosenDate(null) };

  function stepMonth(monthCount) {
    const nextMonth = addMonths(month, monthCount);
    setChosenDate(nextMonth === getMonth(today) ? null : `${nextMonth}-01`);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth));
  }

  return (
    <ScrollScreen
      header={<MonthHeader month={month} onStep={stepMonth} />}
      refreshControl={refreshControl}
    >
      <MonthCard
        weeks={weeks}
        firstWeekday={firstWeekday}
        today={today}
        selectedDate={selectedDate}
        onSelect={setChosenDate}
        onStep={stepMonth}
      />
      <Section
        title={formatDayTitle(selectedDate)}
        action={selectedDate === today ? null : todayAction}
      >
        <DayEvents key={selectedDate} day={day} />
        {hasFullAccess ? (
          <Button
            label={`Add tournament on ${formatDate(selectedDate)}`}
            variant="secondary"
            icon="plus"
            onPress={() => navigation.navigate('TournamentForm', { date: selectedDate })}
          />
        ) : null}
      </Section>
    </ScrollScreen>
  );
}
