import { useNow } from '../../hooks/useNow';
import { usePreference } from '../../hooks/usePreference';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { getNearestProjectDay } from '../../utils/projectTime';

const NO_FILTERS = { company: null, role: null, status: null, search: '', isSingleDay: false };

/**
 * The board's filters, remembered for each user and project. `day` is the selected day, which a
 * phone always lists; a wide window shows every day unless `isSingleDay`. It starts on the project
 * day nearest to now, and returns to it on a new festival day or when the project's dates move.
 */
export function useBoardFilters() {
  const { project, projectId, companyById, jobRoleById } = useProject();
  const [stored, setStored] = usePreference(`boardFilters:${projectId}`, NO_FILTERS);
  const defaultDay = getNearestProjectDay(useNow(), project);
  const day = stored.defaultDay === defaultDay ? stored.day : defaultDay;
  const company = companyById.get(stored.company);
  const role = jobRoleById.get(stored.role);
  const search = stored.search.trim();

  return {
    filters: {
      ...stored,
      company: company?.id ?? null,
      role: role?.id ?? null,
      day,
    },
    filterLabels: [
      company?.name,
      role?.name,
      stored.status && t(`common.statuses.${stored.status}`),
      search && t('planning.board.searchFilter', { search }),
    ].filter(Boolean),
    updateFilters: (changes) => setStored({ ...stored, day, defaultDay, ...changes }),
    clearFilters: () => setStored({ ...NO_FILTERS, day, defaultDay }),
  };
}
