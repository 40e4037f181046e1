import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStore } from '@/store/define-store';

interface PortalState {
  contentById: Record<string, ReactNode>;
  setContent: (id: string, content: ReactNode) => void;
  removeContent: (id: string) => void;
}

const usePortalStore = defineStore<PortalState>(() => (set) => ({
  contentById: {},
  setContent: (id, content) => set((state) => ({ contentById: { ...state.contentById, [id]: content } })),
  removeContent: (id) => set(({ contentById: { [id]: removedContent, ...contentById } }) => ({ contentById })),
}));

/**
 * Renders `children` over every screen. React Native's Modal opens a separate native window, which
 * the lock screen and the app switcher protection would not cover. `children` lose the screen's
 * contexts, navigation included.
 */
export function Portal({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const setContent = usePortalStore((state) => state.setContent);
  const removeContent = usePortalStore((state) => state.removeContent);
  useLayoutEffect(() => setContent(id, children), [id, children, setContent]);
  useLayoutEffect(() => () => removeContent(id), [id, removeContent]);
  return null;
}

/** Hides everything under the topmost portal from screen readers. */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const portals = Object.entries(usePortalStore((state) => state.contentById));
  return (
    <>
      <View collapsable={false} aria-hidden={portals.length > 0} style={styles.screens}>
        {children}
      </View>
      {portals.map(([id, content], index) => (
        <View key={id} aria-hidden={index < portals.length - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
