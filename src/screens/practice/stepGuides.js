/**
 * Where each step happens: its `route`, and the `anchor` of the control to press there.
 * `hint` names the screen that opens next, and the control that finishes the task on it.
 */
export const stepGuides = {
  add_role: { route: 'Planning', anchor: 'addRole' },
  add_shift: { route: 'Planning', anchor: 'addShift' },
  assign: {
    route: 'Planning',
    anchor: 'firstShiftLine',
    hint: { route: 'Staffing', anchor: 'assignButton' },
  },
  clock_self: { route: 'Clock', anchor: 'clockButton', isRound: true },
  clock_kiosk: { route: 'StartKiosk', hint: { route: 'Kiosk', anchor: 'kioskSearch' } },
  clock_lead: { route: 'OnSite', params: { section: 'bars' }, anchor: 'checkInButton' },
  approve_hours: { route: 'Hours', anchor: 'approveButton' },
};

/** Screens that stay open after a step's task, so the next card has to appear over them. */
export const routesThatOutlastTasks = ['Staffing', 'Clock', 'Kiosk'];
