import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextField } from '@/components/form/text-field';
import { FilterChips } from '@/components/history/filter-chips';
import { HistoryList } from '@/components/history/history-list';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { MAX_DAY } from '@/data/dates/days';
import type { HistoryFilter } from '@/data/history/history-repository';

export default function SearchScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const isTooLong = text.trim().length > MAX_SHORT_TEXT_LENGTH;
  const searchText = isTooLong ? '' : text.trim();

  const header = (
    <>
      <Card>
        <TextField
          label="Search your notes"
          isLabelHidden
          placeholder="A word or phrase"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={text}
          onChangeText={setText}
          error={isTooLong ? `Search for up to ${MAX_SHORT_TEXT_LENGTH} characters.` : undefined}
        />
      </Card>
      <FilterChips filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen header={<Header title="Search" />} isScrollable={false}>
      <HistoryList
        request={{ lastDay: MAX_DAY, filter, searchText }}
        header={header}
        emptyState={<EmptyState title="No notes match" message="Try another word, or just a part of one." />}
        replacement={
          searchText === '' && (
            <Text variant="secondary" isCentered>
              Looks through every note, question and care step.
            </Text>
          )
        }
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}
