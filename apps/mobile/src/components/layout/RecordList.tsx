import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { t } from 'i18next';
import { Children, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ListResource } from '../../data/resource';
import { useRefreshTask } from '../../data/useRefreshTask';
import { colors, spacing } from '../../theme';
import { Button } from '../base/Button';
import { Column } from '../base/Stack';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { ResourceFallback, StaleBanner } from '../feedback/ResourceView';

const CELL_PADDING = spacing.md / 2;

export interface RecordListProps<Item> {
  resource: ListResource<Item>;
  /** Rows are recycled, so a row with state of its own needs a `key`. */
  renderItem(item: Item): ReactNode;
  empty: EmptyStateProps;
  header?: ReactNode;
  columnCount?: number;
}

/** A paged list that draws only visible rows, with its loading, empty, offline and failed states. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>): ReactNode {
  const { resource } = props;
  const navigation = useNavigation();
  const refreshTask = useRefreshTask(resource);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  const items = resource.data ?? [];
  const isEmpty = resource.data !== undefined && !resource.error;
  const hasHeaderContent =
    Children.count(props.header) > 0 || Boolean(resource.error) || items.length === 0;

  return (
    <FlashList
      data={items}
      numColumns={props.columnCount}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{props.renderItem(item)}</View>}
      ListHeaderComponent={
        <Column gap="md" style={hasHeaderContent && styles.section}>
          {items.length > 0 && <StaleBanner resource={resource} />}
          {props.header}
          {items.length === 0 &&
            (isEmpty ? <EmptyState {...props.empty} /> : <ResourceFallback resource={resource} />)}
        </Column>
      }
      ListFooterComponent={
        <View style={[styles.section, { paddingBottom }]}>
          {/* The header's banner is out of sight when a later page fails. */}
          {resource.hasMore && <StaleBanner resource={resource} />}
          {resource.hasMore && !resource.error && (
            <Button
              variant="text"
              label={t('common.showMore')}
              isBusy={resource.isLoadingMore}
              onPress={() => resource.loadMore?.()}
            />
          )}
        </View>
      }
      // A list under a linked page has no layout yet, so it would reach its end again and again.
      onEndReached={() => navigation.isFocused() && resource.loadMore?.()}
      onEndReachedThreshold={0.6}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={refreshTask.isRunning}
          onRefresh={refreshTask.run}
          tintColor={colors.primary}
          colors={[colors.primary]}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingTop: CELL_PADDING },
  section: { padding: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
