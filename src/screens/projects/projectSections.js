import { t } from '../../i18n';
import { getProjectDay } from '../../utils/projectTime';

const SECTION_NAMES = ['running', 'upcoming', 'past', 'practice'];

export function getSectionName(project, now) {
  if (project.is_practice) return 'practice';
  const today = getProjectDay(now, project);
  if (today < project.start_date) return 'upcoming';
  return today > project.end_date ? 'past' : 'running';
}

/** Groups `projects`, given latest first, for a SectionList. The nearest in time come first. */
export function createProjectSections(projects, now) {
  return SECTION_NAMES.map((name) => {
    const items = projects.filter((project) => getSectionName(project, now) === name);
    if (name === 'upcoming') items.reverse();
    return { title: t(`projects.sections.${name}`), items };
  });
}
