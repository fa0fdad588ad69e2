import { Anchor } from '../../../components/Anchor';
import { isFull } from '../shiftText';

/** Returns the id of the first shift on `day` that needs people. */
export function findTourShiftId(shifts, day) {
  return shifts.find((shift) => shift.day === day && !isFull(shift))?.id;
}

/** Marks the shift that the practice tour asks the user to staff. */
export function TourTarget({ isActive, children }) {
  return isActive ? <Anchor name="firstShiftLine">{children}</Anchor> : children;
}
