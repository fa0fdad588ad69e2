import { useIsWide } from '../../../hooks/useIsWide';
import { useProject } from '../../../hooks/useProject';
import { EmptyBoard } from './EmptyBoard';
import { PhoneBoard } from './PhoneBoard';
import { WideBoard } from './WideBoard';

export function PlanningScreen() {
  const isWide = useIsWide();
  if (useProject().jobRoleById.size === 0) return <EmptyBoard />;
  return isWide ? <WideBoard /> : <PhoneBoard />;
}
