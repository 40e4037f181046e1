import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { CARE_TYPE_LABELS, MOOD_LABELS, RATING_LABELS } from '@/constants/labels';
import { MAX_LEVEL } from '@/constants/limits';
import { RATINGS } from '@/constants/vocabulary';
import type { CareEntry } from '@/data/care/care-entry';
import type { SymptomEntry } from '@/data/check-ins/symptom-entry';
import { getTime } from '@/data/dates/local-time';
import type { Flare } from '@/data/flares/flare';
import { describeAreas, describeFlare, describeTriggers, joinDetails } from '@/data/format/descriptions';
import { formatCount } from '@/data/format/numbers';
import { findExcerpt } from '@/data/history/excerpt';
import { useDateFormatter, useHoursFormatter } from '@/store/formatting';
import { CARE_TYPE_ICONS, CHECK_IN_ICON, FLARE_ICON } from '../ui/entry-icons';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

const MAX_CHECK_IN_DETAIL_COUNT = 3;

interface EntryRowProps extends Pick<ComponentProps<typeof ListRow>, 'icon' | 'tone' | 'title' | 'subtitle'> {
  href: Href;
  /** The note, then the entry's other searchable text. */
  texts: string[];
  searchText: string;
}

function EntryRow({ href, texts, searchText, ...props }: EntryRowProps): ReactNode {
  const excerpt = findExcerpt(texts, searchText);
  return (
    <ListRow {...props} onPress={() => router.navigate(href)}>
      {Boolean(excerpt) && (
        <Text variant="secondary" color="text" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
    </ListRow>
  );
}

export function CheckInRow({ entry, searchText }: { entry: SymptomEntry; searchText: string }): ReactNode {
  const details = [
    ...RATINGS.map((rating) => entry[rating] !== null && `${RATING_LABELS[rating]} ${entry[rating]}`),
    entry.mood !== null && `Mood: ${MOOD_LABELS[entry.mood]}`,
    entry.bruising && 'Bruising',
    describeAreas(entry.areas),
    describeTriggers(entry.triggers),
  ];
  return (
    <EntryRow
      icon={CHECK_IN_ICON}
      tone="primary"
      title="Check-in"
      subtitle={joinDetails(details.filter(Boolean).slice(0, MAX_CHECK_IN_DETAIL_COUNT))}
      href={{ pathname: '/check-in', params: { day: entry.date } }}
      texts={[entry.note]}
      searchText={searchText}
    />
  );
}

export function FlareRow({ flare, searchText }: { flare: Flare; searchText: string }): ReactNode {
  const { formatDayAndMonth } = useDateFormatter();
  const startLabel = formatDayAndMonth(flare.startDate);
  const endLabel =
    flare.endDate === null || flare.endDate === flare.startDate ? '' : ` – ${formatDayAndMonth(flare.endDate)}`;
  return (
    <EntryRow
      icon={FLARE_ICON}
      tone="flare"
      title={flare.endDate === null ? 'Flare, ongoing' : 'Flare'}
      subtitle={joinDetails([
        flare.endDate === null ? `Since ${startLabel}` : `${startLabel}${endLabel}`,
        describeFlare(flare),
      ])}
      href={{ pathname: '/flare', params: { id: flare.id } }}
      texts={[flare.note, ...flare.careSteps]}
      searchText={searchText}
    />
  );
}

export function CareRow({ entry, searchText }: { entry: CareEntry; searchText: string }): ReactNode {
  const { formatTime } = useDateFormatter();
  const formatHours = useHoursFormatter();
  return (
    <EntryRow
      icon={CARE_TYPE_ICONS[entry.type]}
      tone="care"
      title={CARE_TYPE_LABELS[entry.type]}
      subtitle={joinDetails([
        entry.type === 'appointment' && formatTime(getTime(entry.date)),
        entry.hoursWorn !== null && formatHours(entry.hoursWorn),
        entry.comfort !== null && `Comfort ${entry.comfort} of ${MAX_LEVEL}`,
        entry.durationMin !== null && `${entry.durationMin} min`,
        entry.questions.length > 0 && formatCount(entry.questions.length, 'question'),
      ])}
      href={{ pathname: '/care', params: { id: entry.id } }}
      texts={[entry.note, ...entry.questions]}
      searchText={searchText}
    />
  );
}
