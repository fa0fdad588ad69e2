import { useState } from 'react';
import { usePermission } from '../../../hooks/useUser';
import { isFull } from '../shiftText';

const INITIAL_STATE = { isChoosing: null, people: [], replaced: null };

/**
 * The state of the staffing sheet: `isChoosing` lists candidates instead of assignees, `people`
 * are the selected candidates, and `replaced` is the assignment that one of them is to take over.
 * `key` changes when the user changes `people` or `replaced`, and not with a refetch.
 */
export function useStaffingSelection(staffing) {
  const canStaff = usePermission('schedule.staff');
  const [state, setState] = useState(INITIAL_STATE);
  const { replaced } = state;
  const assignedIds = new Set(staffing?.assignees.map(({ assignment }) => assignment.user_id));
  // Another planner may have assigned a selected person meanwhile.
  const people = state.people.filter((person) => !assignedIds.has(person.user_id));
  const hasPerson = (person) => people.some(({ user_id: userId }) => userId === person.user_id);
  const needsPeople = staffing !== undefined && !isFull(staffing.shift);

  function togglePerson(person) {
    const otherPeople = replaced ? [] : people.filter((other) => other.user_id !== person.user_id);
    const nextPeople = hasPerson(person) ? otherPeople : [...otherPeople, person];
    setState({ isChoosing: true, people: nextPeople, replaced });
  }

  return {
    key: [replaced?.id, ...state.people.map((person) => person.user_id)].join(),
    isChoosing: canStaff && (state.isChoosing ?? needsPeople),
    people,
    replaced,
    hasPerson,
    togglePerson,
    showCandidates: () => setState({ ...state, isChoosing: true }),
    showAssignees: () =>
      setState({ isChoosing: false, people: replaced ? [] : people, replaced: null }),
    startReplacing: (assignment) =>
      setState({ isChoosing: true, people: [], replaced: assignment }),
    resetSelection: () => setState(INITIAL_STATE),
  };
}
