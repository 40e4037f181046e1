import { useState, type ReactNode } from 'react';
import type { LibraryItem, RoutineMedia } from '@/data/routines/library';
import type { RemoteCatalog } from '@/store/routines/catalog';
import { useSaveLastPlayed } from '@/store/routines/routine-log';
import { PlusGate } from '../subscription/plus-gate';
import { LogOffer } from './log-offer';
import { RoutineOverview } from './routine-overview';
import { RoutinePlayer, type PlaybackResult } from './routine-player';

/** The player keeps the `media` that it started with, even if the catalog or the download changes meanwhile. */
type Stage = { name: 'overview' } | { name: 'player'; media: RoutineMedia } | { name: 'log'; result: PlaybackResult };

/** The stage is state, not a route, so that no link can reach the player without the safety card. */
export function RoutineFlow({ item, catalog }: { item: LibraryItem; catalog: RemoteCatalog }): ReactNode {
  const [stage, setStage] = useState<Stage>({ name: 'overview' });
  const saveLastPlayed = useSaveLastPlayed();

  function startPlayback(): void {
    setStage({ name: 'player', media: item.media });
    saveLastPlayed(item.routine.id);
  }

  function endPlayback(result: PlaybackResult): void {
    setStage(result.playedSec > 0 ? { name: 'log', result } : { name: 'overview' });
  }

  switch (stage.name) {
    case 'overview':
      // Only this stage is gated, so a subscription that lapses does not interrupt a routine.
      return (
        <PlusGate isRequired={item.routine.premium}>
          <RoutineOverview item={item} catalog={catalog} onStart={startPlayback} />
        </PlusGate>
      );
    case 'player':
      return <RoutinePlayer media={stage.media} onEnd={endPlayback} />;
    case 'log':
      return <LogOffer routine={item.media.routine} result={stage.result} />;
  }
}
