import { useNavigation } from '@react-navigation/native';
import { useIsWide } from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { EmphasizedText } from './EmphasizedText';
import { FloatingCard } from './FloatingCard';
import { Spotlight } from './Spotlight';
import { StepCard } from './StepCard';
import { stepGuides } from './stepGuides';
import { getStepKey } from './usePracticeTour';

/** Points at the step's control, or else at the tab that leads to it. */
export function StepPointer({ area, anchorLayout: { routeName, rectangleByName }, ...cardProps }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { tour, stepIndex } = cardProps;
  const stepKey = getStepKey(tour.steps[stepIndex], tour.clock_method);
  const guide = stepGuides[stepKey];

  if (routeName === guide.hint?.route) {
    const hintTarget = rectangleByName[guide.hint.anchor];
    return hintTarget ? <StepHint area={area} target={hintTarget} stepKey={stepKey} /> : null;
  }

  const tabBarTop = (!isWide && rectangleByName['tab:More']?.y) || area.height;
  const anchored = rectangleByName[guide.anchor];
  const control = anchored && anchored.y + anchored.height <= tabBarTop ? anchored : undefined;
  const isOnScreen = Boolean(anchored) || (routeName === guide.route && !guide.params);
  const target = routeName === guide.route ? control : rectangleByName[`tab:${guide.route}`];

  function openScreen() {
    const { route, params } = guide;
    if (navigation.getRootState().routeNames.includes(route)) navigation.navigate(route, params);
    else navigation.navigate('Home', { screen: route, params }, { pop: true });
  }

  return (
    <>
      {target && (
        <Spotlight
          area={area}
          target={target}
          isRound={guide.isRound && target === control}
          isDimming
        />
      )}
      <FloatingCard area={area} target={target}>
        <StepCard
          {...cardProps}
          isTargetHidden={isOnScreen && !control}
          onOpenScreen={isOnScreen ? undefined : openScreen}
        />
      </FloatingCard>
    </>
  );
}

/** One sentence that lets every touch through, for screens where the user works in a list. */
function StepHint({ area, target, stepKey }) {
  const isNearBottom = target.y > area.height / 2;
  return (
    <>
      <Spotlight area={area} target={target} />
      <FloatingCard area={area} target={isNearBottom ? target : undefined} isPassive>
        <EmphasizedText variant="body" text={t(`practice.steps.${stepKey}.hint`)} />
      </FloatingCard>
    </>
  );
}
