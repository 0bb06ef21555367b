import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../domain/model/project';
import { SCREEN_STYLES } from '../../ui/Screen';
import { filterByQuery, NoMatches, SearchField } from '../../ui/SearchField';
import { SPACE } from '../../ui/theme';
import { ProjectCard } from './ProjectCard';

const MAX_UNSEARCHED_PROJECT_COUNT = 8;

interface ProjectCardListProps {
  projects: readonly Project[];
  header?: ReactElement;
  footer?: ReactElement;
}

/** A virtualized list of project cards, with a search field when it is long. */
export function ProjectCardList({ projects, header, footer }: ProjectCardListProps) {
  const [query, setQuery] = useState('');
  const isSearchable = projects.length > MAX_UNSEARCHED_PROJECT_COUNT;
  const activeQuery = isSearchable ? query.trim() : '';
  const matches = filterByQuery(projects, activeQuery, ({ name }) => name);
  return (
    <FlashList
      data={matches}
      keyExtractor={getProjectId}
      renderItem={renderProject}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {isSearchable && (
            <View style={styles.search}>
              <SearchField label="Search projects" query={query} onChange={setQuery} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={activeQuery ? <NoMatches query={query} /> : null}
      ListFooterComponent={footer}
    />
  );
}

const getProjectId = ({ id }: Project) => id;
const renderProject = ({ item }: { item: Project }) => <ProjectCard projectId={item.id} />;

const styles = StyleSheet.create({
  // The last row can scroll clear of the floating button.
  content: { ...SCREEN_STYLES.scrollContent, paddingBottom: 96 },
  search: { paddingBottom: SPACE.md },
});
