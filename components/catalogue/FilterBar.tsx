import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTopics } from '@/hooks/catalogue/useTopics';
import { BAND_FILTERS, CATEGORIES, SKILLS, type VideoFilters } from '@/lib/catalogue/filters';
import { formatBandFilter } from '@/lib/catalogue/labels';
import { capitalizeText } from '@/lib/text/format';
import { spacingScale } from '@/theme';

import { FilterChip } from './FilterChip';

interface Props {
  filters: VideoFilters;
  onChange: (change: VideoFilters) => void;
}

export function FilterBar({ filters, onChange }: Props): ReactNode {
  const { data: topics = [] } = useTopics();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        name="Category"
        values={CATEGORIES}
        selectedValue={filters.category}
        formatValue={capitalizeText}
        onChange={(category) => onChange({ category })}
      />
      <FilterChip
        name="Skill"
        values={SKILLS}
        selectedValue={filters.skill}
        formatValue={capitalizeText}
        onChange={(skill) => onChange({ skill })}
      />
      <FilterChip
        name="Band"
        values={BAND_FILTERS}
        selectedValue={filters.band}
        formatValue={formatBandFilter}
        onChange={(band) => onChange({ band })}
      />
      <FilterChip
        name="Topic"
        values={topics}
        selectedValue={filters.topic}
        formatValue={capitalizeText}
        onChange={(topic) => onChange({ topic })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacingScale.sm, paddingHorizontal: spacingScale.lg },
});
