import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Resource } from '../../data/resource';
import { spacing } from '../../theme';
import { ResourceFallback, StaleBanner } from '../feedback/ResourceView';

const SCROLL_TOP_MARGIN = 96;

/** Scrolls the enclosing body to one of its descendants. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** A page's scrolling column of cards. */
export function ScrollBody({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollToView = useCallback((view: View): void => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) =>
      scrollView.current?.scrollTo({ y: Math.max(0, top - SCROLL_TOP_MARGIN) }),
    );
  }, []);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View ref={content} collapsable={false} style={[styles.content, { paddingBottom }, style]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

interface ResourceBodyProps<Data> {
  resource: Resource<Data | null>;
  children(data: Data): ReactNode;
}

/** A scrolling body for one record, with its loading, offline, failed and missing states. */
export function ResourceBody<Data>({ resource, children }: ResourceBodyProps<Data>): ReactNode {
  const { data } = resource;
  return (
    <ScrollBody>
      {data ? <StaleBanner resource={resource} /> : <ResourceFallback resource={resource} />}
      {data ? children(data) : null}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
