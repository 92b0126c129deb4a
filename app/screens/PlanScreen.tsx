import { EmptyPlan } from '@/components/plan/EmptyPlan';
import { PlanList } from '@/components/plan/PlanList';
import { Screen, ScreenHeader } from '@/components/ui';
import { usePlan } from '@/hooks/usePlan';
import { countOf } from '@/lib/format';

export function PlanScreen() {
  const plan = usePlan();
  const count = plan.goals.length;
  return (
    <Screen>
      <ScreenHeader
        back
        eyebrow={count > 0 ? countOf(count, 'item') : undefined}
        title="Craft plan"
      />
      {count > 0 ? <PlanList plan={plan} /> : <EmptyPlan />}
    </Screen>
  );
}
