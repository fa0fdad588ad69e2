import { createContext, use } from 'react';

export const ProjectContext = createContext(null);
export const ProjectSelectionContext = createContext(null);

/**
 * Returns the open project, or null on screens that work without one:
 * `{project, projectId, timeZone, membership, days, shows}`; the unarchived `companies`, `jobRoles`
 * and `posts`; and the Maps `companyById`, `jobRoleById`, `postById` and `showById`, which include
 * archived records.
 */
export function useProject() {
  return use(ProjectContext);
}

/** Returns `{projectId, selectProject}`. `selectProject(null)` returns to the project picker. */
export function useProjectSelection() {
  return use(ProjectSelectionContext);
}

/** Converts the response of GET /projects/{id} to the value of useProject. */
export function createProjectValue(detail) {
  const indexById = (records) => new Map(records.map((record) => [record.id, record]));
  const listUnarchived = (records) => records.filter((record) => !record.is_archived);
  return {
    project: detail.project,
    projectId: detail.project.id,
    timeZone: detail.project.time_zone,
    membership: detail.membership,
    days: detail.days,
    shows: detail.shows,
    companies: listUnarchived(detail.companies),
    jobRoles: listUnarchived(detail.job_roles),
    posts: listUnarchived(detail.posts),
    companyById: indexById(detail.companies),
    jobRoleById: indexById(detail.job_roles),
    postById: indexById(detail.posts),
    showById: indexById(detail.shows),
  };
}
