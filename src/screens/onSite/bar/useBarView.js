import { useState } from 'react';
import { useFetchTime } from '../../../hooks/useFetchTime';
import { useNow } from '../../../hooks/useNow';
import { usePreference } from '../../../hooks/usePreference';
import { useProject } from '../../../hooks/useProject';
import { useQuery } from '../../../hooks/useQuery';
import { useUnsettledRecords } from '../../../hooks/useUnsettledRecords';
import { usePermission } from '../../../hooks/useUser';
import { getNearestProjectDay, getProjectDay } from '../../../utils/projectTime';
import {
  applyClockRecords,
  countCrew,
  findCurrentShowId,
  groupCrew,
  listShowShifts,
} from './checkInList';

const EMPTY_LIST = { shifts: [], crew: [], unnamed_walk_in_count: 0 };

/** The user's own posts come first, then bars. Gates and stages have leads too. */
function sortPosts(posts, ownPostIds) {
  const getRank = (post) => (ownPostIds.includes(post.id) ? 0 : 2) + (post.type === 'bar' ? 0 : 1);
  return [...posts].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the Bar view's selection, which starts at the current bar, day and show, and its crew. */
export function useBarView(linkedPostId) {
  const { project, posts: projectPosts, shows: projectShows, membership } = useProject();
  const canClockOthers = usePermission('clock.others');
  const now = useNow();
  const [lastPostId, setLastPostId] = usePreference(`barPostId:${project.id}`, null);
  const [choice, setChoice] = useState({});

  const posts = sortPosts(projectPosts, membership.post_ids);
  const findPost = (postId) => posts.find(({ id }) => id === postId);
  const post = findPost(linkedPostId) ?? findPost(lastPostId) ?? posts[0];
  const day = choice.day ?? getNearestProjectDay(now, project);
  const isToday = day === getProjectDay(now, project);
  const isOwnPost = membership.post_ids.length === 0 || membership.post_ids.includes(post.id);

  const query = useQuery(
    '/posts/{id}/check-in-list',
    { path: { id: post.id }, query: { day } },
    { topics: ['presence', 'schedule'] },
  );
  const list = query.data ?? EMPTY_LIST;
  const records = useUnsettledRecords(useFetchTime(query)).filter(
    ({ payload }) => payload.project_id === project.id,
  );
  const crew = isToday ? applyClockRecords(list.crew, records, post.id) : list.crew;

  const showId = choice.showId === undefined ? findCurrentShowId(list.shifts, now) : choice.showId;
  const shows = projectShows.filter(
    (show) => show.day === day || list.shifts.some((shift) => shift.show_id === show.id),
  );
  const show = shows.find(({ id }) => id === showId);
  const shifts = listShowShifts(list.shifts, show);
  const groups = groupCrew({ list, crew, shifts, now });

  return {
    query,
    now,
    posts,
    post,
    day,
    shows,
    show,
    groups,
    isToday,
    counts: countCrew({ list, shifts, groups, now }),
    /** Everybody at the post, whichever show is selected. */
    presentCrew: crew.filter((member) => member.status === 'present'),
    canCheckIn: canClockOthers && isOwnPost && isToday,
    isAnotherLeadsPost: canClockOthers && !isOwnPost,
    /** Keeps a chosen day other than today, and returns to the post's current show. */
    selectPost(nextPostId) {
      setLastPostId(nextPostId);
      setChoice(isToday ? {} : { day });
    },
    selectDay: (nextDay) => setChoice({ day: nextDay }),
    selectShow: (nextShowId) => setChoice({ day: choice.day, showId: nextShowId }),
  };
}
