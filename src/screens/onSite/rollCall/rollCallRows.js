import { t } from '../../../i18n';
import { getCompanyName } from '../presenceText';

/** Returns `{userId, name, postId, companyId}` for everybody in `groups`, after outbox `records`. */
export function listPeople(groups, records) {
  const personById = new Map(
    groups.flatMap(({ post_id: postId, company_id: companyId, users }) =>
      users.map(([userId, name]) => [userId, { userId, name, postId, companyId }]),
    ),
  );
  const undoneIds = new Set(
    records
      .filter(({ payload }) => payload.kind === 'check_in_undo')
      .map(({ payload }) => payload.id),
  );

  for (const { payload, details } of records) {
    const userId = payload.user_id;
    if (payload.clock_out) {
      personById.delete(userId);
    } else if (!undoneIds.has(payload.id)) {
      const person = personById.get(userId) ?? {
        userId,
        name: details.personName,
        companyId: details.companyId,
      };
      personById.set(userId, { ...person, postId: payload.post_id ?? person.postId });
    }
  }
  return [...personById.values()];
}

/**
 * Returns `{title, people}` for each post, or each company when `grouping` is 'company'. Each person
 * gets the other of the two as `detail`, and is sorted by it.
 */
export function groupPeople(people, grouping, projectValue) {
  const getPostTitle = ({ postId }) =>
    projectValue.postById.get(postId)?.name ?? t('common.noPost');
  const getCompanyTitle = ({ companyId }) => getCompanyName(companyId, projectValue);
  const [getTitle, getDetail] =
    grouping === 'company' ? [getCompanyTitle, getPostTitle] : [getPostTitle, getCompanyTitle];

  const peopleByTitle = new Map();
  for (const person of people) {
    const title = getTitle(person);
    if (!peopleByTitle.has(title)) peopleByTitle.set(title, []);
    peopleByTitle.get(title).push({ ...person, detail: getDetail(person) });
  }
  // localeCompare is too slow on Hermes for thousands of people.
  const compareDetails = (first, second) =>
    Number(first.detail > second.detail) - Number(first.detail < second.detail);
  return [...peopleByTitle]
    .map(([title, members]) => ({ title, people: members.sort(compareDetails) }))
    .sort((first, second) => first.title.localeCompare(second.title));
}

/** Flattens groups for a list. A header counts its whole group, whatever `isVisible` hides. */
export function listRows(groups, safeIds, isVisible) {
  return groups.flatMap(({ title, people }) => {
    const visiblePeople = people.filter(isVisible);
    if (visiblePeople.length === 0) return [];
    const safeCount = people.filter(({ userId }) => safeIds.has(userId)).length;
    return [
      { type: 'header', key: title, title, safeCount, count: people.length },
      ...visiblePeople.map((person, index) => ({
        type: 'person',
        key: person.userId,
        person,
        isFirst: index === 0,
        isLast: index === visiblePeople.length - 1,
      })),
    ];
  });
}
