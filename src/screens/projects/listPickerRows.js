import { getProjectDay } from '../../utils/projectTime';

const SECTIONS = ['running', 'upcoming', 'past', 'practice'];

function getSection(project, now) {
  if (project.is_practice) return 'practice';
  const today = getProjectDay(now, project);
  if (today < project.start_date) return 'upcoming';
  return today > project.end_date ? 'past' : 'running';
}

/** Groups `projects`, given latest first, under section rows. The nearest in time come first. */
export function listPickerRows(projects, now) {
  return SECTIONS.flatMap((section) => {
    const members = projects.filter((project) => getSection(project, now) === section);
    if (members.length === 0) return [];
    if (section === 'upcoming') members.reverse();
    const projectRows = members.map((project, index) => ({
      id: project.id,
      section,
      project,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    }));
    return [{ id: section, section }, ...projectRows];
  });
}
