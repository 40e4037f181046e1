import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARE_RECORD_PRESETS, REPORT_PRESETS, REPORT_SECTION_LABELS } from '@/constants/report';
import { SPACING } from '@/constants/theme';
import { REPORT_SECTIONS, type ReportSection } from '@/constants/vocabulary';
import type { DayRange } from '@/data/dates/days';
import {
  findOptionErrors,
  getInitialOptions,
  getRangeSinceVisit,
  isSameRange,
  type ReportDefaults,
} from '@/data/report/report-options';
import { useToday } from '@/store/now';
import { useSaveReportOptions, useSectionCounts } from '@/store/report';
import { DateRow } from '../form/date-time-rows';
import { FieldError } from '../form/field-error';
import { toggleItem } from '../form/toggle-item';
import { Button } from '../ui/button';
import { Card, ListCard } from '../ui/card';
import { Screen } from '../ui/screen';
import { SectionHeading } from '../ui/section-heading';
import { Text } from '../ui/text';
import { ToggleRow } from '../ui/toggle';
import { LastVisitNotice } from './last-visit-notice';
import { createPresets, RangePresets } from './range-presets';

interface ReportFormProps {
  header: ReactNode;
  defaults: ReportDefaults;
  isSinceLastVisit: boolean;
}

export function ReportForm({ header, defaults, isSinceLastVisit }: ReportFormProps): ReactNode {
  const today = useToday();
  const [options, setOptions] = useState(() => getInitialOptions(defaults, today, isSinceLastVisit));
  const range = { start: options.start, end: options.end };
  const errors = findOptionErrors(options, today);
  const { data: counts } = useSectionCounts(errors.start || errors.end ? null : range);
  const saving = useSaveReportOptions(() => router.navigate('/report/preview'));

  const { lastVisitDay } = defaults;
  const visitRange = getRangeSinceVisit(lastVisitDay, today);
  const presets = createPresets(REPORT_PRESETS, today);
  if (lastVisitDay) presets.push({ label: 'Since last visit', range: visitRange });

  function changeRange(changes: Partial<DayRange>): void {
    setOptions((current) => ({ ...current, ...changes }));
  }

  function toggleSection(section: ReportSection): void {
    setOptions((current) => ({
      ...current,
      sections: toggleItem(current.sections, section, REPORT_SECTIONS),
    }));
  }

  function renderToggle(section: ReportSection): ReactNode {
    return (
      <ToggleRow
        key={section}
        label={REPORT_SECTION_LABELS[section]}
        // A blank line holds the row's height until the count is known.
        subtitle={counts?.[section] ?? ' '}
        isOn={options.sections.includes(section)}
        onChange={() => toggleSection(section)}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={<Button label="Preview" isPending={saving.isPending} onPress={() => saving.run(options)} />}
    >
      <RangePresets label="Dates" presets={presets} value={range} onChange={changeRange} isOnBackground />
      {(isSinceLastVisit || lastVisitDay !== null) && isSameRange(range, visitRange) && (
        <LastVisitNotice lastVisitDay={lastVisitDay} start={range.start} />
      )}
      <ListCard>
        <DateRow
          label="From"
          value={range.start}
          onChange={(start) => changeRange({ start })}
          maximumDay={today}
          alwaysShowsYear
          error={errors.start}
        />
        <DateRow
          label="To"
          value={range.end}
          onChange={(end) => changeRange({ end })}
          maximumDay={today}
          alwaysShowsYear
          error={errors.end}
        />
      </ListCard>
      <SectionHeading>What to include</SectionHeading>
      <FieldError message={errors.sections} />
      <ListCard>{REPORT_SECTIONS.filter((section) => section !== 'careRecord').map(renderToggle)}</ListCard>
      <Card style={styles.careRecord}>
        {renderToggle('careRecord')}
        <Text variant="secondary">
          Your compression and care, month by month. Insurers often ask for 3 to 6 months of records.
        </Text>
        {options.sections.includes('careRecord') && (
          <RangePresets
            label="Dates for the care record"
            presets={createPresets(CARE_RECORD_PRESETS, today)}
            value={range}
            onChange={changeRange}
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ careRecord: { paddingTop: SPACING.xs, gap: SPACING.sm } });
