import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../components/FilterBar';
import { Column, Row } from '../../components/Layout';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { createRecordOptions } from './options';

const NO_FILTERS = { search: '', company: null };

/** Holds a name search and a company. `query` has their API parameters and `labels` their names. */
export function usePeopleFilters() {
  const { companyById } = useProject();
  const [values, setValues] = useState(NO_FILTERS);
  const search = useDebouncedValue(values.search.trim());
  return {
    values,
    query: { search: search || undefined, company: values.company ?? undefined },
    labels: [
      companyById.get(values.company)?.name,
      search && t('planning.board.searchFilter', { search }),
    ].filter(Boolean),
    update: (changes) => setValues({ ...values, ...changes }),
    clear: () => setValues(NO_FILTERS),
  };
}

/** `filters` is the result of usePeopleFilters. */
export function PeopleFilters({ filters: { values, update } }) {
  const companyOptions = createRecordOptions(useProject().companyById);
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  return (
    <Container>
      <SearchField
        label={t('planning.staffing.search')}
        value={values.search}
        onChange={(search) => update({ search })}
        grow={!isLargeText}
      />
      {companyOptions.length > 1 && (
        <View style={isLargeText ? styles.stackedFilter : styles.inlineFilter}>
          <FilterChip
            label={t('planning.company')}
            value={values.company}
            options={companyOptions}
            onChange={(company) => update({ company })}
          />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  inlineFilter: { maxWidth: '45%' },
  stackedFilter: { alignSelf: 'flex-start', maxWidth: '100%' },
});
