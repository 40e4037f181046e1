import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONNECT_MESSAGE } from '@/constants/routines';
import { SIZES, SPACING } from '@/constants/theme';
import { joinDetails } from '@/data/format/descriptions';
import { isPlayable, type LibraryItem } from '@/data/routines/library';
import { getStepDurationSec } from '@/data/routines/routine';
import {
  describeEquipment,
  describeRoutine,
  describeStep,
  formatSeconds,
  listSetups,
} from '@/data/routines/routine-text';
import type { RemoteCatalog } from '@/store/routines/catalog';
import { Button } from '../ui/button';
import { Card, ListCard } from '../ui/card';
import { useHasLargeText } from '../ui/font-scale';
import { Header } from '../ui/header';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { SectionHeading } from '../ui/section-heading';
import { Text } from '../ui/text';
import { RetryCatalogButton } from './catalog-states';
import { DownloadButton } from './download-button';
import { DownloadCard } from './download-card';
import { MediaFrame, Thumbnail } from './media-frame';
import { RoutineStatus } from './routine-status';
import { SafetyCard } from './safety-card';

interface RoutineOverviewProps {
  item: LibraryItem;
  catalog: RemoteCatalog;
  onStart: () => void;
}

function OverviewFooter({ item, catalog, onStart }: RoutineOverviewProps): ReactNode {
  if (!isPlayable(item, catalog.isReachable)) {
    return (
      <>
        <Text variant="bodyStrong" isCentered>
          {CONNECT_MESSAGE}
        </Text>
        <RetryCatalogButton catalog={catalog} />
      </>
    );
  }
  return (
    <View style={styles.actions}>
      <DownloadButton item={item} isReachable={catalog.isReachable} variant="tinted" size={SIZES.button} />
      <Button label="I’m ready" onPress={onStart} style={styles.start} />
    </View>
  );
}

export function RoutineOverview(props: RoutineOverviewProps): ReactNode {
  const { item, catalog } = props;
  const { routine, thumbnailUri } = item.media;
  const hasLargeText = useHasLargeText();
  return (
    <Screen header={<Header />} footer={<OverviewFooter {...props} />}>
      {!hasLargeText && (
        <MediaFrame>
          <Thumbnail uri={thumbnailUri} />
        </MediaFrame>
      )}
      <View style={styles.titles}>
        <Text variant="title" role="heading">
          {routine.title}
        </Text>
        <Text variant="secondary">{joinDetails([describeRoutine(routine), describeEquipment(routine)])}</Text>
        {isPlayable(item, catalog.isReachable) && <RoutineStatus item={item} isReachable={catalog.isReachable} />}
      </View>
      <SafetyCard routine={routine} />
      <Card title="Getting set up">
        <Text>{listSetups(routine).join('\n\n')}</Text>
      </Card>
      <SectionHeading>Steps</SectionHeading>
      <Text variant="secondary">{`${routine.description} Pause or skip any step.`}</Text>
      <ListCard>
        {routine.steps.map((step) => (
          <ListRow key={step.startSec} title={describeStep(step)} value={formatSeconds(getStepDurationSec(step))} />
        ))}
      </ListCard>
      {item.downloadStatus !== 'none' && <DownloadCard item={item} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  start: { flex: 1 },
});
