import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import type { ReportPeriod } from '../../api/reports';
import { useFormatPeriod } from '../../hooks/report/useFormatPeriod';
import { useRangeSelection } from '../../hooks/report/useRangeSelection';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme';
import {
  getAdjacentPeriod,
  getCalendarPeriod,
  listDates,
  MAX_CUSTOM_DAY_COUNT,
} from '../../utils/reportPeriod';
import { DayAxis } from '../charts/DayAxis';
import { Button, Column, Text } from '../ui';
import { CalendarDay } from './CalendarDay';
import { Stepper } from './Stepper';

const MONDAY = 1;

interface RangePickerProps {
  initialDate: string;
  onSubmit: (period: ReportPeriod) => void;
}

export function RangePicker({ initialDate, onSubmit }: RangePickerProps) {
  const { colors } = useTheme();
  const { picker } = useLocale().report;
  const formatPeriod = useFormatPeriod();
  const [month, setMonth] = useState(() => getCalendarPeriod('month', initialDate));
  const { period, isChoosingEnd, lastSelectableDate, selectDate } = useRangeSelection();
  const markings = listDates(month).map((date) => [
    date,
    {
      selected: period !== null && period.startDate <= date && date <= period.endDate,
      startingDay: date === period?.startDate,
      endingDay: date === period?.endDate,
      disabled: date > lastSelectableDate,
    },
  ]);

  return (
    <>
      <Text variant="caption">
        {isChoosingEnd ? picker.chooseEnd(MAX_CUSTOM_DAY_COUNT) : picker.chooseStart}
      </Text>
      <Column gap="xs">
        <Stepper
          title={formatPeriod(month)}
          labels={picker.monthSteps}
          hasNext={month.endDate < lastSelectableDate}
          onStep={(direction) => setMonth(getAdjacentPeriod(month, direction))}
        />
        <DayAxis dates={listDates(getCalendarPeriod('week', initialDate))} />
        <Calendar
          // A change of `initialDate` would announce the month to screen readers in English.
          key={month.startDate}
          current={month.startDate}
          firstDay={MONDAY}
          hideExtraDays
          disableMonthChange
          customHeader={() => null}
          dayComponent={CalendarDay}
          markedDates={Object.fromEntries(markings)}
          onDayPress={({ dateString }) => selectDate(dateString)}
          theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
          style={styles.calendar}
        />
      </Column>
      <Button
        label={period ? picker.submit(formatPeriod(period)) : picker.submitDisabled}
        isDisabled={period === null}
        onPress={() => period && onSubmit(period)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As high as a month of six weeks, so that the arrows stay in position between months.
  calendar: { height: 6 * sizes.touchTarget, paddingLeft: 0, paddingRight: 0 },
});
