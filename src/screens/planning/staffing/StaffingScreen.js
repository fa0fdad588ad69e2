import { SheetFrame } from '../../../components/Sheet';
import { Staffing } from './Staffing';

function StaffingSheetFrame(frameProps) {
  return <SheetFrame {...frameProps} isTall hasOwnScroll />;
}

export function StaffingScreen({ route, navigation }) {
  return (
    <Staffing
      key={route.params.shiftId}
      shiftId={route.params.shiftId}
      Frame={StaffingSheetFrame}
      onClose={navigation.goBack}
      closesWhenDone
    />
  );
}
