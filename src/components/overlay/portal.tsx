import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStore } from '@/store/define-store';
import { DoublePressOverlay } from '../ui/double-press';

interface PortalProps {
  /** Asks the owner to unmount the portal. */
  onDismiss: () => void;
  children: ReactNode;
}

interface PortalState {
  portalsById: Record<string, PortalProps>;
  /** How many times a portal has opened or closed. */
  changeCount: number;
  setPortal: (id: string, portal: PortalProps) => void;
  removePortal: (id: string) => void;
  dismissPortals: () => void;
}

const usePortalStore = defineStore<PortalState>(() => (set, get) => ({
  portalsById: {},
  changeCount: 0,
  setPortal: (id, portal) =>
    set(({ portalsById, changeCount }) => ({
      portalsById: { ...portalsById, [id]: portal },
      changeCount: id in portalsById ? changeCount : changeCount + 1,
    })),
  removePortal: (id) =>
    set(({ portalsById: { [id]: removedPortal, ...portalsById }, changeCount }) => ({
      portalsById,
      changeCount: changeCount + 1,
    })),
  dismissPortals: () => Object.values(get().portalsById).forEach((portal) => portal.onDismiss()),
}));

/** Returns the function that closes every open sheet and dialog. */
export function useDismissPortals(): () => void {
  return usePortalStore((state) => state.dismissPortals);
}

/**
 * Renders `children` over every screen. React Native's Modal opens a separate native window, which
 * the lock screen and the app switcher protection would not cover. `children` lose the screen's
 * contexts, navigation included.
 */
export function Portal(props: PortalProps): ReactNode {
  const id = useId();
  const setPortal = usePortalStore((state) => state.setPortal);
  const removePortal = usePortalStore((state) => state.removePortal);
  useLayoutEffect(() => setPortal(id, props), [id, props, setPortal]);
  useLayoutEffect(() => () => removePortal(id), [id, removePortal]);
  return null;
}

/** Hides everything under the topmost portal from screen readers. */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const portals = Object.entries(usePortalStore((state) => state.portalsById));
  const changeCount = usePortalStore((state) => state.changeCount);
  return (
    <>
      <View collapsable={false} aria-hidden={portals.length > 0} style={styles.screens}>
        {children}
      </View>
      {portals.map(([id, portal], index) => (
        <View key={id} aria-hidden={index < portals.length - 1} style={StyleSheet.absoluteFill}>
          {portal.children}
        </View>
      ))}
      {changeCount > 0 && <DoublePressOverlay key={changeCount} />}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
