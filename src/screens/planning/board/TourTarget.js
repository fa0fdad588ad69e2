import { Anchor } from '../../../components/Anchor';

/** Marks the shift that the practice tour asks the user to staff. */
export function TourTarget({ isActive, children }) {
  return isActive ? <Anchor name="firstShiftLine">{children}</Anchor> : children;
}
